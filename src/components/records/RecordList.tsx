import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { FieldRecord } from '../../domain/record';
import {
  assignDateSections,
  getTodayRecordIds,
  type SectionedRecord,
} from '../../domain/recordSections';
import { isReadable, type StoredRow } from '../../domain/storedRow';
import { useAppContext } from '../../hooks/useAppContext';
import { useEquipmentById } from '../../hooks/useEquipmentById';
import { useToday } from '../../hooks/useToday';
import { sizes, spacing } from '../../theme';
import { deleteRecord } from '../../usecases/records/deleteRecord';
import { Button, SectionTitle } from '../ui';
import { SelectionBar } from '../visits/SelectionBar';
import { RecordCard } from './RecordCard';
import { UnreadableCard } from './UnreadableCard';
import { useRecordSelection } from './useRecordSelection';

export interface RecordListProps {
  records: StoredRow<FieldRecord>[];
  /** Scrolls with the list, inside its gutter. */
  header?: ReactNode;
  emptyState: ReactNode;
  /** Floats above the list, and is hidden while selecting. */
  action?: ReactNode;
  /** When it changes, as with a new search, the list returns to its top. */
  resetKey?: string;
  onSelectingChange?(isSelecting: boolean): void;
}

/** Date sections of record cards, with selection for a visit report. */
export function RecordList({
  records,
  header,
  emptyState,
  action,
  resetKey,
  onSelectingChange,
}: RecordListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const today = useToday();
  const equipmentById = useEquipmentById();
  const selection = useRecordSelection();
  const { selectedIds, toggleRecord } = selection;
  // Only the pages scrolled to are laid out, so a commit costs the same at any length.
  const [pageCount, setPageCount] = useState(1);
  const rows = useMemo(
    () => assignDateSections(records, pageCount, today),
    [records, pageCount, today],
  );

  const list = useRef<FlashListRef<SectionedRecord>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setPageCount(1);
  }, [resetKey]);

  const isSelecting = selectedIds !== null;
  useEffect(() => {
    onSelectingChange?.(isSelecting);
    return () => onSelectingChange?.(false);
  }, [isSelecting, onSelectingChange]);

  const openRecord = useCallback(
    (id: string) => navigation.navigate('RecordEditor', { target: { id } }),
    [navigation],
  );

  function renderRow(row: SectionedRecord, index: number): ReactElement {
    const { record } = row;
    const isFirst = index === 0;
    return (
      <View style={styles.row}>
        {row.startsSection && (
          <View style={isFirst ? styles.firstHeading : styles.heading}>
            <SectionTitle>{t(`home.sections.${row.section}`)}</SectionTitle>
            {isFirst && !isSelecting && (
              <Button
                variant="text"
                size="small"
                label={t('visit.selection.start')}
                onPress={() => selection.addRecords([])}
                style={styles.selectButton}
              />
            )}
          </View>
        )}
        {isReadable(record) ? (
          <RecordCard
            record={record}
            equipment={equipmentById.get(record.equipmentId ?? '')}
            today={today}
            isSelected={selectedIds?.has(record.id)}
            onPress={selectedIds ? toggleRecord : openRecord}
            onLongPress={toggleRecord}
          />
        ) : (
          <UnreadableCard
            title={t('home.unreadable.record')}
            onDelete={() => deleteRecord(context, record.id)}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      {records.length > 0 ? (
        <FlashList
          ref={list}
          data={rows}
          renderItem={({ item, index }) => renderRow(item, index)}
          keyExtractor={row => row.record.id}
          ListHeaderComponent={<>{header}</>}
          onEndReached={() => {
            if (rows.length < records.length) {
              setPageCount(pageCount + 1);
            }
          }}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.emptyContent,
            !!action && styles.actionClearance,
          ]}
        >
          <View style={styles.gutter}>{header}</View>
          {emptyState}
        </ScrollView>
      )}
      {selectedIds === null ? (
        action
      ) : (
        <SelectionBar
          selectedIds={[...selectedIds]}
          todayIds={getTodayRecordIds(records, today)}
          onSelect={selection.addRecords}
          onClose={selection.cancelSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.floatingButtonClearance,
  },
  emptyContent: { flexGrow: 1 },
  actionClearance: { paddingBottom: sizes.floatingButtonClearance },
  gutter: { paddingHorizontal: spacing.gutter },
  row: { paddingBottom: spacing.md },
  firstHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
  heading: { paddingBottom: spacing.md },
  selectButton: { paddingEnd: 0 },
});
