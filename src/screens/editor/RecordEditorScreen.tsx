import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { hasErrorCode } from '../../domain/errors';
import { createRecordDetail } from '../../domain/recordDetail';
import { useAppContext } from '../../hooks/useAppContext';
import { useRecordDetail } from '../../hooks/useRecordDetail';
import type { ScreenProps } from '../../navigation/routes';
import { getTimestamp } from '../../usecases/appContext';
import { RecordEditor } from './RecordEditor';
import { useDeleteRecord } from './useDeleteRecord';

export function RecordEditorScreen({
  navigation,
  route,
}: ScreenProps<'RecordEditor'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { target } = route.params;
  const { id, seed } = target;
  const { data, error, refetch } = useRecordDetail(id);
  const confirmDeletion = useDeleteRecord(id, null);
  const isStored = !!data;

  // Without the seed, no later edit can store a deleted record again.
  useEffect(() => {
    if (isStored && seed) {
      navigation.setParams({ target: { id } });
    }
  }, [id, isStored, navigation, seed]);

  const detail =
    data ?? (seed && createRecordDetail(id, seed, getTimestamp(context)));
  if (detail) {
    return (
      <RecordEditor
        key={id}
        target={target}
        detail={detail}
        isStored={isStored}
      />
    );
  }

  const isUnreadable = hasErrorCode(error, 'dataUnreadable');
  return (
    <Screen title={t('editor.screenTitle')} scrollable={false}>
      {error && (
        <ErrorState
          title={isUnreadable ? t('editor.unreadable') : undefined}
          error={error}
          onRetry={refetch}
        >
          {isUnreadable && (
            <Button
              variant="dangerText"
              label={t('editor.delete.action')}
              onPress={confirmDeletion}
            />
          )}
        </ErrorState>
      )}
      {!error && data === null && (
        <EmptyState icon="document-outline" title={t('editor.missing')} />
      )}
      {!error && data === undefined && <SkeletonList />}
    </Screen>
  );
}
