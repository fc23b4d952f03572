import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';

interface IncompleteMeasurementsBannerProps {
  /** One entry per incomplete measurement. */
  recordIds: string[];
  onEdit(recordId: string): void;
}

export function IncompleteMeasurementsBanner({
  recordIds,
  onEdit,
}: IncompleteMeasurementsBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (recordIds.length === 0) {
    return null;
  }
  return (
    <Banner
      variant="error"
      message={t('preview.incomplete', { count: recordIds.length })}
      action={{
        label: t('preview.editMeasurements'),
        onPress: () => onEdit(recordIds[0]),
      }}
    />
  );
}
