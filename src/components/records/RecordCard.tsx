import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Equipment } from '../../domain/equipment';
import { isOverdue, type FieldRecord } from '../../domain/record';
import { getDateSection } from '../../domain/recordSections';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Card, ControlIndicator, Text } from '../ui';
import { joinDetails } from './joinDetails';
import { RecordThumbnail } from './RecordThumbnail';
import { SeverityBadge } from './SeverityBadge';
import { StatusBadge } from './StatusBadge';

interface RecordCardProps {
  record: FieldRecord;
  equipment: Equipment | undefined;
  today: string;
  /** When defined, the card is a checkbox. */
  isSelected?: boolean;
  onPress(recordId: string): void;
  onLongPress?(recordId: string): void;
}

function RecordCardView({
  record,
  equipment,
  today,
  isSelected,
  onPress,
  onLongPress,
}: RecordCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDay } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const isSelectable = isSelected !== undefined;
  const { createdAt } = record;

  return (
    <Card
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      stripeColor={colors.severity[record.severity].accent}
      onPress={() => onPress(record.id)}
      onLongPress={onLongPress && (() => onLongPress(record.id))}
      style={[styles.card, isSelected && styles.selected]}
    >
      <RecordThumbnail record={record} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {record.title}
        </Text>
        {equipment && (
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {joinDetails([equipment.name, equipment.locationText])}
          </Text>
        )}
        <View style={styles.badges}>
          <SeverityBadge severity={record.severity} />
          <StatusBadge status={record.status} />
          {isOverdue(record, today) ? (
            <Text variant="captionStrong" tone="danger" style={styles.date}>
              {t('home.overdue')}
            </Text>
          ) : (
            <Text variant="caption" tone="muted" style={styles.date}>
              {getDateSection(createdAt, today) === 'earlier'
                ? formatRelativeDay(createdAt)
                : formatTime(createdAt)}
            </Text>
          )}
        </View>
      </View>
      {isSelectable && (
        <ControlIndicator control="checkbox" checked={isSelected} />
      )}
    </Card>
  );
}

export const RecordCard = memo(RecordCardView);

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: {
    borderTopColor: colors.primaryText,
    borderBottomColor: colors.primaryText,
    borderEndColor: colors.primaryText,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  date: { marginStart: 'auto' },
}));
