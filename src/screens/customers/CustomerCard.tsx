import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CUSTOMER_ICONS } from '../../components/customers/customerIcons';
import { getCustomerSummary } from '../../components/customers/getCustomerSummary';
import {
  Card,
  IconButton,
  IconTile,
  Pressable,
  Text,
} from '../../components/ui';
import type { Customer } from '../../domain/customer';
import { spacing } from '../../theme';

interface CustomerCardProps {
  customer: Customer;
  onOpenMenu(): void;
}

export function CustomerCard({
  customer,
  onOpenMenu,
}: CustomerCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, kind, name } = customer;
  return (
    <Card style={styles.card}>
      <Pressable
        onPress={() => navigation.navigate('CustomerWorkspace', { customerId })}
        onLongPress={onOpenMenu}
        style={styles.summary}
      >
        <IconTile icon={CUSTOMER_ICONS[kind]} size={48} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {getCustomerSummary(t, customer)}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-horizontal"
        tone="muted"
        label={t('customers.optionsFor', { name })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingEnd: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
});
