import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, QueryBoundary, SectionTitle } from '../../components/ui';
import {
  buildCustomerHistory,
  type HistoryEvent,
} from '../../domain/customerHistory';
import { useFormatters } from '../../hooks/useFormatters';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { spacing } from '../../theme';
import { loadCustomerReports } from '../../usecases/customers/loadCustomerReports';
import { HistoryRow } from './HistoryRow';
import { NewRecordFooter } from './NewRecordFooter';
import type { WorkspaceProps } from './useWorkspace';

function Timeline({ events }: { events: HistoryEvent[] }): ReactElement {
  const { formatMonthYear } = useFormatters();

  function getMonthLabel(index: number): string | undefined {
    return events[index] && formatMonthYear(events[index].occurredAt);
  }

  function renderEvent(event: HistoryEvent, index: number): ReactElement {
    const monthLabel = formatMonthYear(event.occurredAt);
    return (
      <>
        {monthLabel !== getMonthLabel(index - 1) && (
          <View style={styles.heading}>
            <SectionTitle>{monthLabel}</SectionTitle>
          </View>
        )}
        <HistoryRow
          event={event}
          isConnected={monthLabel === getMonthLabel(index + 1)}
        />
      </>
    );
  }

  return (
    <FlashList
      data={events}
      renderItem={({ item, index }) => renderEvent(item, index)}
      keyExtractor={event => event.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

export function HistoryTab({
  customer,
  workspace: { records, equipment },
}: WorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const reports = useStoredQuery({
    queryKey: ['customerReports', customer.id],
    tables: ['records', 'visitReports', 'visitEntries', 'reportSnapshots'],
    load: context => loadCustomerReports(context, customer.id),
    enabled: isFocused,
  });
  const events = useMemo(
    () =>
      records.data &&
      equipment.data &&
      reports.data &&
      buildCustomerHistory(records.data, equipment.data, reports.data),
    [equipment.data, records.data, reports.data],
  );
  const source = [records, equipment].find(query => query.isError) ?? reports;

  return (
    <>
      <View style={styles.fill}>
        <QueryBoundary query={{ ...source, data: events }}>
          {loadedEvents =>
            loadedEvents.length > 0 ? (
              <Timeline events={loadedEvents} />
            ) : (
              <EmptyState
                compact
                icon="time-outline"
                title={t('customers.history.emptyTitle')}
                message={t('customers.history.emptyMessage')}
              />
            )
          }
        </QueryBoundary>
      </View>
      <NewRecordFooter customerId={customer.id} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: spacing.gutter, paddingHorizontal: spacing.gutter },
  heading: { paddingBottom: spacing.md },
});
