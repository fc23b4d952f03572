import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { Entity } from '../../domain/storedRow';
import {
  Button,
  EmptyState,
  ListRow,
  QueryBoundary,
  SearchField,
  Sheet,
  type IconName,
} from '../ui';
import { SheetList } from './SheetList';

interface PickerSheetProps<Row> {
  texts: Record<
    'title' | 'search' | 'create' | 'none' | 'empty' | 'noResults',
    string
  >;
  emptyIcon: IconName;
  emptyMessage?: string;
  /** The list that `searchRows` reads. */
  source: UseQueryResult;
  /** Whether any row can be chosen, whatever the search matches. */
  hasRows: boolean;
  selectedId: string | null;
  searchRows(query: string): Row[];
  describeRow(row: Row): { icon: IconName; title: string; subtitle: string };
  onChoose(id: string | null): void;
  /** `query` is the trimmed text in the search field. */
  onCreate(query: string): void;
  onClose(): void;
}

/** Chooses one row of a searchable list, or none, or creates a new one. */
export function PickerSheet<Row extends Entity>({
  texts,
  emptyIcon,
  emptyMessage,
  source,
  hasRows,
  selectedId,
  searchRows,
  describeRow,
  onChoose,
  onCreate,
  onClose,
}: PickerSheetProps<Row>): ReactElement {
  const [query, setQuery] = useState('');

  return (
    <Sheet
      title={texts.title}
      padded={false}
      scrollable={false}
      onClose={onClose}
      header={
        hasRows && (
          <SearchField
            label={texts.search}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <Button
          icon="add"
          label={texts.create}
          onPress={() => onCreate(query.trim())}
        />
      }
    >
      {selectedId !== null && (
        <ListRow
          icon="close-circle-outline"
          title={texts.none}
          chevron={false}
          onPress={() => onChoose(null)}
        />
      )}
      <QueryBoundary query={source}>
        {() => (
          <SheetList
            rows={searchRows(query)}
            renderRow={row => (
              <ListRow
                {...describeRow(row)}
                control="radio"
                checked={row.id === selectedId}
                onPress={() => onChoose(row.id)}
              />
            )}
            emptyState={
              <EmptyState
                compact
                icon={hasRows ? 'search-outline' : emptyIcon}
                title={hasRows ? texts.noResults : texts.empty}
                message={emptyMessage}
              />
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
