import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordThumbnail } from '../../components/records/RecordThumbnail';
import { SeverityBadge } from '../../components/records/SeverityBadge';
import { StatusBadge } from '../../components/records/StatusBadge';
import {
  ActionSheet,
  IconButton,
  IconTile,
  Pressable,
  Text,
  useShowError,
} from '../../components/ui';
import type { FieldRecord } from '../../domain/record';
import type { VisitEntry } from '../../domain/visitReport';
import { useAppContext } from '../../hooks/useAppContext';
import { createThemedStyles, spacing } from '../../theme';
import { moveVisitEntry } from '../../usecases/visits/moveVisitEntry';
import { removeVisitEntry } from '../../usecases/visits/removeVisitEntry';

const THUMBNAIL_SIZE = 56;

interface VisitEntryRowProps {
  entry: VisitEntry;
  /** Undefined when the record is unreadable. */
  record: FieldRecord | undefined;
  index: number;
  entryCount: number;
}

export function VisitEntryRow({
  entry,
  record,
  index,
  entryCount,
}: VisitEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const context = useAppContext();
  const showError = useShowError();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = record?.title ?? t('home.unreadable.record');

  function moveEntry(offset: number): void {
    moveVisitEntry(context, entry, offset).catch(showError);
  }

  return (
    <View style={styles.row}>
      <Pressable
        style={styles.record}
        onPress={() =>
          navigation.navigate('RecordEditor', {
            target: { id: entry.recordId },
          })
        }
      >
        {record ? (
          <RecordThumbnail record={record} size={THUMBNAIL_SIZE} />
        ) : (
          <IconTile
            icon="warning-outline"
            tint="warning"
            size={THUMBNAIL_SIZE}
          />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {t('visit.records.numberedTitle', { number: index + 1, title })}
          </Text>
          {record && (
            <View style={styles.badges}>
              <SeverityBadge severity={record.severity} />
              <StatusBadge status={record.status} />
            </View>
          )}
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-vertical"
        tone="muted"
        label={t('visit.records.options', { number: index + 1 })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.options}
      />
      <ActionSheet
        visible={isSheetOpen}
        title={title}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: t('visit.records.moveToTop'),
            icon: 'push-outline',
            disabled: index === 0,
            onPress: () => moveEntry(-index),
          },
          {
            label: t('common.moveUp'),
            icon: 'arrow-up',
            disabled: index === 0,
            onPress: () => moveEntry(-1),
          },
          {
            label: t('common.moveDown'),
            icon: 'arrow-down',
            disabled: index === entryCount - 1,
            onPress: () => moveEntry(1),
          },
          {
            label: t('visit.records.remove'),
            icon: 'remove-circle-outline',
            destructive: true,
            onPress: () => removeVisitEntry(context, entry).catch(showError),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  record: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  options: { marginEnd: -spacing.sm },
}));
