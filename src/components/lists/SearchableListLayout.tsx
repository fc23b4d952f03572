import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import {
  EmptyState,
  FloatingActionButton,
  Screen,
  SearchField,
  type IconName,
} from '../ui';

interface SearchableListLayoutProps {
  texts: Record<
    | 'title'
    | 'search'
    | 'create'
    | 'emptyTitle'
    | 'emptyMessage'
    | 'noResultsTitle'
    | 'noResultsMessage'
    | 'showAll',
    string
  >;
  emptyIcon: IconName;
  /** Whether any row is stored, whatever the search matches. */
  hasRows: boolean;
  onCreate(): void;
  /** Renders the rows that match `query`, or `emptyState` when none does. */
  children(query: string, emptyState: ReactElement): ReactNode;
}

/** A tab's screen with a search field, its empty states and a create button. */
export function SearchableListLayout({
  texts,
  emptyIcon,
  hasRows,
  onCreate,
  children,
}: SearchableListLayoutProps): ReactElement {
  const [query, setQuery] = useState('');

  const createButton = {
    label: texts.create,
    icon: 'add',
    onPress() {
      // A search would hide the new row.
      setQuery('');
      onCreate();
    },
  } as const;

  const emptyState = hasRows ? (
    <EmptyState
      icon="search-outline"
      title={texts.noResultsTitle}
      message={texts.noResultsMessage}
      action={{
        variant: 'secondary',
        label: texts.showAll,
        onPress: () => setQuery(''),
      }}
    />
  ) : (
    <EmptyState
      icon={emptyIcon}
      title={texts.emptyTitle}
      message={texts.emptyMessage}
      action={createButton}
    />
  );

  return (
    <Screen
      isTabRoot
      title={texts.title}
      scrollable={false}
      header={
        hasRows && (
          <View style={styles.search}>
            <SearchField
              label={texts.search}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        )
      }
    >
      {children(query, emptyState)}
      {hasRows && <FloatingActionButton {...createButton} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
