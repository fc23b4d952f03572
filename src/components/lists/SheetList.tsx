import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Entity } from '../../domain/storedRow';

interface SheetListProps<Row> {
  rows: Row[];
  emptyState: ReactNode;
  renderRow(row: Row): ReactElement;
}

/** Its height is constant, so the sheet does not jump while a search narrows it. */
export function SheetList<Row extends Entity>({
  rows,
  emptyState,
  renderRow,
}: SheetListProps<Row>): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.frame, { height: height / 2 }]}>
      {rows.length > 0 ? (
        <FlashList
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          keyExtractor={row => row.id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        emptyState
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexShrink: 1 } });
