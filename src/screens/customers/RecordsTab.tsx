import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/records/ChipRow';
import { RecordList } from '../../components/records/RecordList';
import { Chip, EmptyState, QueryBoundary } from '../../components/ui';
import { spacing } from '../../theme';
import { AssignRecordsSheet } from './AssignRecordsSheet';
import { NewRecordFooter } from './NewRecordFooter';
import type { WorkspaceProps } from './useWorkspace';

export function RecordsTab({
  customer,
  workspace,
}: WorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <QueryBoundary query={workspace.visibleRecords}>
        {records => (
          <RecordList
            records={records}
            header={
              <View style={styles.header}>
                <ChipRow>
                  <Chip
                    icon="link-outline"
                    label={t('customers.assign.start')}
                    onPress={() => setIsSheetOpen(true)}
                  />
                </ChipRow>
              </View>
            }
            emptyState={
              <EmptyState
                compact
                icon="camera-outline"
                title={t('home.empty.title')}
                message={t('customers.workspace.noRecords')}
              />
            }
            action={<NewRecordFooter customerId={customer.id} />}
          />
        )}
      </QueryBoundary>
      {isSheetOpen && (
        <AssignRecordsSheet
          customer={customer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.md } });
