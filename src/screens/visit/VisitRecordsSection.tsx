import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadableItems } from '../../components/records/UnreadableItems';
import { Button, Section, Skeleton, Text } from '../../components/ui';
import { VisitErrorBanner } from '../../components/visits/VisitErrorBanner';
import { COUNT_LIMITS } from '../../domain/limits';
import type { VisitDetail } from '../../domain/visitDetail';
import type { VisitRecords } from '../../hooks/useVisitRecords';
import { AddRecordsSheet } from './AddRecordsSheet';
import { VisitEntryRow } from './VisitEntryRow';

interface VisitRecordsSectionProps {
  detail: VisitDetail;
  visitRecords: VisitRecords;
}

export function VisitRecordsSection({
  detail,
  visitRecords: { records, unreadableIds, photoCount, error },
}: VisitRecordsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { entries } = detail;

  return (
    <Section
      title={t('visit.records.title', {
        recordCount: entries.length,
        max: COUNT_LIMITS.visitRecordLimit,
      })}
    >
      {error && <VisitErrorBanner error={error} />}
      {entries.map((entry, index) => {
        const record = records.find(({ id }) => id === entry.recordId)?.record;
        return record || unreadableIds.includes(entry.recordId) ? (
          <VisitEntryRow
            key={entry.id}
            entry={entry}
            record={record}
            index={index}
            entryCount={entries.length}
          />
        ) : (
          <Skeleton key={entry.id} height={67} />
        );
      })}
      <UnreadableItems detail={detail} tableName="visitEntries" />
      <Text variant="detail" tone="muted">
        {entries.length === 0
          ? t('errors.visitEmpty')
          : t('visit.records.photoCount', {
              photoCount,
              max: COUNT_LIMITS.visitPhotoLimit,
            })}
      </Text>
      <Button
        variant="secondary"
        size="small"
        icon="add"
        label={t('visit.records.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AddRecordsSheet
          detail={detail}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
