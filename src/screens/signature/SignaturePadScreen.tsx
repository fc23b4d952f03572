import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBoundary, Screen } from '../../components/ui';
import { useSubjectDetail } from '../../hooks/useRecordDetail';
import type { ScreenProps } from '../../navigation/routes';
import { SignatureForm } from './SignatureForm';

export function SignaturePadScreen({
  route: { params },
}: ScreenProps<'SignaturePad'>): ReactElement {
  const { t } = useTranslation();
  const detailQuery = useSubjectDetail(params.subject);
  return detailQuery.data ? (
    <SignatureForm {...params} detail={detailQuery.data} />
  ) : (
    <Screen title={t('signature.pad.title')}>
      <QueryBoundary query={detailQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}
