import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Equipment } from '../../domain/equipment';
import { isReadable, type StoredRow } from '../../domain/storedRow';
import { useAppContext } from '../../hooks/useAppContext';
import { spacing } from '../../theme';
import { deleteEquipment } from '../../usecases/equipment/deleteEquipment';
import { CardList } from '../lists/CardList';
import { joinDetails } from '../records/joinDetails';
import { UnreadableCard } from '../records/UnreadableCard';
import { Card, Icon, IconTile, Text } from '../ui';

export interface EquipmentListProps {
  equipment: StoredRow<Equipment>[];
  /** Scrolls with the list, inside its gutter. */
  header?: ReactNode;
  emptyState: ReactNode;
  /** Names the owner, in a list that spans customers. */
  getCustomerName?(equipment: Equipment): string | undefined;
}

/** Each card opens Equipment Detail. */
export function EquipmentList({
  equipment,
  header,
  emptyState,
  getCustomerName,
}: EquipmentListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();

  function renderCard(row: StoredRow<Equipment>): ReactElement {
    if (!isReadable(row)) {
      return (
        <UnreadableCard
          title={t('equipment.unreadable')}
          onDelete={() => deleteEquipment(context, row.id)}
        />
      );
    }
    const location = joinDetails([getCustomerName?.(row), row.locationText]);
    const identity = joinDetails([row.type, row.serial]);
    return (
      <Card
        style={styles.card}
        onPress={() =>
          navigation.navigate('EquipmentDetail', { equipmentId: row.id })
        }
      >
        <IconTile icon="hardware-chip-outline" size={48} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {row.name}
          </Text>
          {!!location && (
            <Text variant="detail" tone="secondary" numberOfLines={1}>
              {location}
            </Text>
          )}
          {!!identity && (
            <Text variant="detail" tone="muted" numberOfLines={1}>
              {identity}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Card>
    );
  }

  return equipment.length > 0 ? (
    <CardList rows={equipment} header={header} renderCard={renderCard} />
  ) : (
    <>
      <View style={styles.gutter}>{header}</View>
      {emptyState}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
});
