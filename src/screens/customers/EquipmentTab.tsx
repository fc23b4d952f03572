import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EquipmentList } from '../../components/equipment/EquipmentList';
import { ChipRow } from '../../components/records/ChipRow';
import { Chip, EmptyState, QueryBoundary } from '../../components/ui';
import { spacing } from '../../theme';
import { AssignEquipmentSheet } from './AssignEquipmentSheet';
import { NewRecordFooter } from './NewRecordFooter';
import type { WorkspaceProps } from './useWorkspace';

export function EquipmentTab({
  customer,
  workspace,
}: WorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const header = (
    <View style={styles.header}>
      <ChipRow>
        <Chip
          icon="add"
          label={t('equipment.create')}
          onPress={() =>
            navigation.navigate('EquipmentForm', { customerId: customer.id })
          }
        />
        <Chip
          icon="link-outline"
          label={t('customers.assign.start')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
    </View>
  );

  return (
    <>
      <View style={styles.fill}>
        <QueryBoundary query={workspace.equipment}>
          {equipment => (
            <EquipmentList
              equipment={equipment}
              header={header}
              emptyState={
                <EmptyState
                  compact
                  icon="hardware-chip-outline"
                  title={t('equipment.empty.title')}
                  message={t('customers.workspace.noEquipment')}
                />
              }
            />
          )}
        </QueryBoundary>
      </View>
      <NewRecordFooter customerId={customer.id} />
      {isSheetOpen && (
        <AssignEquipmentSheet
          customer={customer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingTop: spacing.md },
});
