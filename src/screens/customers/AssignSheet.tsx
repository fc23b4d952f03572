import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetList } from '../../components/lists/SheetList';
import { useRecordSelection } from '../../components/records/useRecordSelection';
import {
  Button,
  EmptyState,
  ListRow,
  QueryBoundary,
  SearchField,
  Sheet,
  Text,
  useShowError,
  useToast,
} from '../../components/ui';
import type { Entity } from '../../domain/storedRow';

interface AssignSheetProps<Row> {
  customerName: string;
  texts: Record<'title' | 'hint' | 'search' | 'empty' | 'noResults', string>;
  /** The list that `matches` comes from. */
  source: UseQueryResult;
  matches: Row[];
  query: string;
  onChangeQuery(query: string): void;
  describeRow(row: Row): { title: string; subtitle: string };
  /** The ids that checking the row `id` selects, including `id`. */
  getLinkedIds?(id: string): string[];
  onAssign(ids: string[]): Promise<void>;
  onClose(): void;
}

export function AssignSheet<Row extends Entity>({
  customerName,
  texts,
  source,
  matches,
  query,
  onChangeQuery,
  describeRow,
  getLinkedIds = id => [id],
  onAssign,
  onClose,
}: AssignSheetProps<Row>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const {
    selectedIds,
    addRecords: addRows,
    toggleRecord: toggleRow,
  } = useRecordSelection();
  const hasCandidates = matches.length > 0 || query !== '';
  const assignment = useMutation({
    mutationFn: () => onAssign([...(selectedIds ?? [])]),
    onSuccess() {
      toast.showSuccess(t('customers.assign.done', { name: customerName }));
      onClose();
    },
    onError: useShowError(),
  });

  return (
    <Sheet
      title={texts.title}
      padded={false}
      scrollable={false}
      onClose={onClose}
      header={
        hasCandidates && (
          <>
            <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.3}>
              {texts.hint}
            </Text>
            <SearchField
              label={texts.search}
              value={query}
              onChangeText={onChangeQuery}
            />
          </>
        )
      }
      footer={
        hasCandidates && (
          <Button
            label={t('customers.assign.confirm')}
            disabled={!selectedIds?.size}
            loading={assignment.isPending}
            onPress={() => assignment.mutate()}
          />
        )
      }
    >
      <QueryBoundary query={source}>
        {() => (
          <SheetList
            rows={matches}
            renderRow={row => (
              <ListRow
                {...describeRow(row)}
                control="checkbox"
                checked={selectedIds?.has(row.id)}
                onPress={() =>
                  selectedIds?.has(row.id)
                    ? toggleRow(row.id)
                    : addRows(getLinkedIds(row.id))
                }
              />
            )}
            emptyState={
              <EmptyState
                compact
                icon={hasCandidates ? 'search-outline' : 'link-outline'}
                title={hasCandidates ? texts.noResults : texts.empty}
              />
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
