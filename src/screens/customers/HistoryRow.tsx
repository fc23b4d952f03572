import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../components/records/joinDetails';
import { Icon, Pressable, Text, type IconName } from '../../components/ui';
import type { HistoryEvent } from '../../domain/customerHistory';
import type { Status } from '../../domain/record';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

const EVENT_ICONS = {
  recordCreated: 'document-text',
  equipmentAdded: 'hardware-chip',
  visitCreated: 'documents',
  reportApproved: 'shield-checkmark',
} as const;

const STATUS_ICONS: Record<Status, IconName> = {
  draft: 'create',
  open: 'refresh',
  in_progress: 'construct',
  resolved: 'checkmark-done',
  closed: 'archive',
};

function getEventTitle(t: TFunction, event: HistoryEvent): string {
  switch (event.kind) {
    case 'statusChanged':
      return event.status === 'open'
        ? t('customers.history.reopened')
        : t(`status.${event.status}`);
    case 'reportApproved':
      return t('customers.history.reportApproved', {
        number: event.reportNumber,
      });
    default:
      return t(`customers.history.${event.kind}`);
  }
}

interface HistoryRowProps {
  event: HistoryEvent;
  /** Draws the line to the next row. */
  isConnected: boolean;
}

export function HistoryRow({
  event,
  isConnected,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const icon =
    event.kind === 'statusChanged'
      ? STATUS_ICONS[event.status]
      : EVENT_ICONS[event.kind];
  const revisionText =
    event.kind === 'reportApproved' && event.revision > 1
      ? t('report.revision', { revision: event.revision })
      : null;

  function openSubject(): void {
    const { subjectId: id } = event;
    switch (event.kind) {
      case 'equipmentAdded':
        return navigation.navigate('EquipmentDetail', { equipmentId: id });
      case 'visitCreated':
        return navigation.navigate('VisitReportEditor', { visitReportId: id });
      case 'reportApproved':
        return navigation.navigate('PdfPreview', {
          subject: { kind: event.subjectKind, id },
        });
      default:
        return navigation.navigate('RecordEditor', { target: { id } });
    }
  }

  return (
    <Pressable onPress={openSubject} style={styles.row}>
      <View style={styles.track}>
        <View style={styles.ring}>
          <Icon name={icon} size={18} tone="primary" />
        </View>
        {isConnected && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{getEventTitle(t, event)}</Text>
        <Text variant="detail" tone="muted">
          {joinDetails([
            event.subjectTitle,
            revisionText,
            formatRelativeDay(event.occurredAt),
          ])}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1, gap: 1, paddingBottom: spacing.xl },
}));
