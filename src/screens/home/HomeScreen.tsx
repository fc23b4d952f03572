import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BackupReminder } from '../../components/backup/BackupReminder';
import { AdBanner } from '../../components/pro/AdBanner';
import { RecordList } from '../../components/records/RecordList';
import {
  EmptyState,
  FloatingActionButton,
  IconButton,
  QueryBoundary,
  Screen,
} from '../../components/ui';
import { useStartRecord } from '../../hooks/useStartRecord';
import { useStoredList } from '../../hooks/useStoredQuery';
import { createFilterStore } from '../../store/filterStore';
import { FilterBar } from './FilterBar';
import { OverdueButton } from './OverdueButton';
import { useHomeRecords } from './useHomeRecords';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startRecord = useStartRecord();
  const [isSelecting, setIsSelecting] = useState(false);
  const [filterStore] = useState(createFilterStore);
  const { query, filter, changeFilter, reset } = useStore(filterStore);
  const { source, matches, hasRecords, overdueCount } = useHomeRecords(
    query,
    filter,
  );
  // A visit report outlives its records.
  const { data: visitReports = [] } = useStoredList('visitReports', {
    enabled: hasRecords === false,
  });

  const newRecordButton = {
    label: t('home.newRecord'),
    icon: 'add',
    onPress() {
      // A search or filter would hide the new record.
      reset();
      startRecord();
    },
  } as const;

  return (
    <Screen
      isTabRoot
      title={t('shell.tabs.records')}
      scrollable={false}
      header={hasRecords && <FilterBar store={filterStore} />}
      actions={
        <>
          {overdueCount > 0 && (
            <OverdueButton
              overdueCount={overdueCount}
              onPress={() => {
                reset();
                changeFilter({ isOverdueOnly: true });
              }}
            />
          )}
          {(hasRecords || visitReports.length > 0) && (
            <IconButton
              icon="clipboard-outline"
              label={t('visit.list.title')}
              onPress={() => navigation.navigate('VisitReportList')}
            />
          )}
        </>
      }
    >
      <View style={styles.body}>
        <QueryBoundary query={source}>
          {() =>
            hasRecords ? (
              <RecordList
                records={matches}
                onSelectingChange={setIsSelecting}
                resetKey={JSON.stringify([query, filter])}
                header={
                  query === '' && matches.length > 0 && <BackupReminder />
                }
                emptyState={
                  <EmptyState
                    compact
                    icon="search-outline"
                    title={t('home.noResults.title')}
                    message={t('home.noResults.message')}
                    action={{
                      variant: 'secondary',
                      label: t('home.noResults.reset'),
                      onPress: reset,
                    }}
                  />
                }
                action={<FloatingActionButton {...newRecordButton} />}
              />
            ) : (
              <EmptyState
                icon="camera-outline"
                title={t('home.empty.title')}
                message={t('home.empty.message')}
                action={newRecordButton}
              />
            )
          }
        </QueryBoundary>
        {source.data === undefined && (
          <FloatingActionButton {...newRecordButton} />
        )}
      </View>
      {!isSelecting && <AdBanner />}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
