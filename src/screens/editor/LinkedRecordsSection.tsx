import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusBadge } from '../../components/records/StatusBadge';
import { ListRow, Section } from '../../components/ui';
import type { FieldRecord } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { useSwitchRecord } from './useSwitchRecord';

export function LinkedRecordsSection({
  detail: { previous, followUps },
}: {
  detail: RecordDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const switchRecord = useSwitchRecord();
  if (previous === null && followUps.length === 0) {
    return null;
  }

  function renderLink(
    { id, title, status, createdAt }: FieldRecord,
    relation: 'original' | 'later',
  ): ReactElement {
    return (
      <ListRow
        key={id}
        title={title}
        subtitle={t(`editor.followUp.${relation}`, {
          date: formatDate(createdAt),
        })}
        trailing={
          <View>
            <StatusBadge status={status} />
          </View>
        }
        onPress={() => switchRecord({ id })}
      />
    );
  }

  return (
    <Section title={t('editor.followUp.links')} variant="list">
      {previous && renderLink(previous.record, 'original')}
      {followUps.map(followUp => renderLink(followUp, 'later'))}
    </Section>
  );
}
