import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../components/records/joinDetails';
import { RecordList } from '../../components/records/RecordList';
import {
  EmptyState,
  FloatingActionButton,
  IconTile,
  QueryBoundary,
  Screen,
  SegmentedControl,
  Text,
} from '../../components/ui';
import type { Equipment } from '../../domain/equipment';
import { getEquipmentRecords } from '../../domain/recordFilter';
import { useStartRecord } from '../../hooks/useStartRecord';
import { useStoredList } from '../../hooks/useStoredQuery';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { EquipmentBoundary } from './EquipmentBoundary';
import { EquipmentFacts } from './EquipmentFacts';
import { EquipmentMenu } from './EquipmentMenu';
import { MeasurementHistory } from './MeasurementHistory';

const TABS = ['records', 'measurements'] as const;

export function EquipmentDetailScreen({
  route,
}: ScreenProps<'EquipmentDetail'>): ReactElement {
  return (
    <EquipmentBoundary equipmentId={route.params.equipmentId}>
      {equipment => <EquipmentDetail equipment={equipment} />}
    </EquipmentBoundary>
  );
}

function EquipmentDetail({
  equipment,
}: {
  equipment: Equipment;
}): ReactElement {
  const { t } = useTranslation();
  const startRecord = useStartRecord();
  const [tab, setTab] = useState<(typeof TABS)[number]>('records');
  const { id: equipmentId, customerId } = equipment;
  const list = useStoredList('records');
  const recordsOldestFirst = useMemo(
    () => list.data && getEquipmentRecords(list.data, equipmentId).reverse(),
    [equipmentId, list.data],
  );
  const subtitle = joinDetails([equipment.type, equipment.locationText]);

  const header = (
    <View style={styles.header}>
      <View style={styles.identity}>
        <IconTile icon="hardware-chip-outline" size={56} />
        <View style={styles.texts}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {equipment.name}
          </Text>
          {!!subtitle && (
            <Text
              variant="detail"
              tone="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      <SegmentedControl
        role="tablist"
        label={t('equipment.item')}
        options={TABS.map(value => ({
          value,
          label: t(`equipment.detail.${value}`),
        }))}
        value={tab}
        onChange={value => setTab(value)}
      />
    </View>
  );

  return (
    <Screen
      title={t('equipment.item')}
      scrollable={false}
      header={header}
      actions={
        <EquipmentMenu
          equipment={equipment}
          recordCount={recordsOldestFirst?.length}
        />
      }
    >
      {tab === 'measurements' ? (
        <MeasurementHistory equipmentId={equipmentId} />
      ) : (
        <QueryBoundary query={list}>
          {() => (
            <RecordList
              records={recordsOldestFirst ?? []}
              header={<EquipmentFacts equipment={equipment} />}
              emptyState={
                <EmptyState
                  compact
                  icon="document-text-outline"
                  title={t('equipment.detail.noRecords')}
                  message={t('equipment.detail.noRecordsMessage')}
                />
              }
              action={
                <FloatingActionButton
                  label={t('home.newRecord')}
                  onPress={() => startRecord({ equipmentId, customerId })}
                />
              }
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
