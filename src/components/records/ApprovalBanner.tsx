import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '../../domain/report';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../ui';

export function ApprovalBanner({
  approval: { approvedAt, approvalStale },
}: {
  approval: Approval;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (approvedAt === null) {
    return null;
  }
  return approvalStale ? (
    <Banner variant="warning" title={t('editor.approvalStale')} />
  ) : (
    <Banner
      variant="success"
      title={t('editor.approved', { dateTime: formatDateTime(approvedAt) })}
    />
  );
}
