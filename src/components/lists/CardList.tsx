import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entity } from '../../domain/storedRow';
import { sizes, spacing } from '../../theme';

interface CardListProps<Row> {
  rows: Row[];
  header?: ReactNode;
  renderCard(row: Row): ReactElement;
}

/** Cards inside the gutter. The last one scrolls clear of a floating button. */
export function CardList<Row extends Entity>({
  rows,
  header,
  renderCard,
}: CardListProps<Row>): ReactElement {
  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderCard(item)}</View>
      )}
      keyExtractor={row => row.id}
      ListHeaderComponent={<>{header}</>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.floatingButtonClearance,
  },
  row: { paddingTop: spacing.md },
});
