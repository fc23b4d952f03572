import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCustomerNameGetter } from '../../components/equipment/useCustomerNameGetter';
import { Section, Text } from '../../components/ui';
import type { Equipment } from '../../domain/equipment';
import { spacing } from '../../theme';

/** The filled-in fields that the screen's header does not show. */
export function EquipmentFacts({
  equipment,
}: {
  equipment: Equipment;
}): ReactElement | null {
  const { t } = useTranslation();
  const getCustomerName = useCustomerNameGetter();
  const values = { ...equipment, customer: getCustomerName(equipment) };
  const fieldNames = (
    ['customer', 'manufacturer', 'model', 'serial', 'notes'] as const
  ).filter(name => values[name]?.trim());

  if (fieldNames.length === 0) {
    return null;
  }
  return (
    <Section style={styles.section}>
      {fieldNames.map(name => (
        <View key={name} style={name === 'notes' ? styles.notes : styles.fact}>
          <Text variant="caption" tone="muted">
            {t(`equipment.fields.${name}`)}
          </Text>
          <Text selectable variant={name === 'notes' ? 'detail' : 'label'}>
            {values[name]}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.md },
  fact: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  notes: { width: '100%' },
});
