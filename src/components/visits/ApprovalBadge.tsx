import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Approval } from '../../domain/report';
import { Badge } from '../ui';

export function ApprovalBadge({
  approval,
}: {
  approval: Approval;
}): ReactElement {
  const { t } = useTranslation();
  if (approval.approvedAt === null) {
    return <Badge label={t('visit.approval.none')} />;
  }
  return approval.approvalStale ? (
    <Badge tint="warning" icon="warning" label={t('visit.approval.stale')} />
  ) : (
    <Badge
      tint="success"
      icon="shield-checkmark"
      label={t('visit.approval.current')}
    />
  );
}
