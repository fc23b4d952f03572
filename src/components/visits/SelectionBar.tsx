import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { COUNT_LIMITS } from '../../domain/limits';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useVisitRecords } from '../../hooks/useVisitRecords';
import { createThemedStyles, spacing } from '../../theme';
import { createVisitReport } from '../../usecases/visits/createVisitReport';
import { Button, Chip, IconButton, Text, useShowError } from '../ui';
import { VisitErrorBanner } from './VisitErrorBanner';

interface SelectionBarProps {
  selectedIds: string[];
  /** The listed records that were created today, except drafts. */
  todayIds: string[];
  onSelect(recordIds: string[]): void;
  onClose(): void;
}

/** Creates a visit report from the selected records, or says why it cannot. */
export function SelectionBar({
  selectedIds,
  todayIds,
  onSelect,
  onClose,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const context = useAppContext();
  const today = useToday();
  const { photoCount, error } = useVisitRecords(selectedIds);
  // A second tap can arrive before the render that disables the button.
  const isCreatingRef = useRef(false);
  const creation = useMutation({
    mutationFn: () =>
      createVisitReport(
        context,
        t('visit.defaultTitle', { date: formatCalendarDate(today) }),
        selectedIds,
      ),
    onSuccess(visitReportId) {
      onClose();
      navigation.navigate('VisitReportEditor', { visitReportId });
    },
    onError: useShowError(),
    onSettled() {
      isCreatingRef.current = false;
    },
  });

  function startCreation(): void {
    if (!isCreatingRef.current) {
      isCreatingRef.current = true;
      creation.mutate();
    }
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <View style={styles.summary}>
        <IconButton
          icon="close"
          label={t('visit.selection.cancel')}
          onPress={onClose}
          style={styles.cancel}
        />
        <View aria-live="polite" style={styles.counts}>
          <Text variant="bodyStrong">
            {t('visit.selection.count', { count: selectedIds.length })}
          </Text>
          <Text variant="caption" tone="muted">
            {t('home.photoCount', { count: photoCount })}
          </Text>
        </View>
        <Chip
          icon="today-outline"
          label={t('visit.selection.today')}
          disabled={todayIds.length === 0}
          onPress={() => onSelect(todayIds)}
        />
      </View>
      {error ? (
        <VisitErrorBanner error={error} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('visit.selection.limits', {
            maxRecords: COUNT_LIMITS.visitRecordLimit,
            maxPhotos: COUNT_LIMITS.visitPhotoLimit,
          })}
        </Text>
      )}
      <Button
        icon="clipboard-outline"
        label={t('visit.selection.create')}
        disabled={selectedIds.length === 0 || error !== null}
        loading={creation.isPending}
        onPress={startCreation}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexGrow: 0,
    maxHeight: '65%',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  cancel: { marginStart: -spacing.md },
  counts: { flexGrow: 1 },
}));
