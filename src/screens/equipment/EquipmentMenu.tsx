import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/menus/MenuButton';
import {
  IconButton,
  useConfirm,
  useShowError,
  useToast,
} from '../../components/ui';
import type { Equipment } from '../../domain/equipment';
import { useAppContext } from '../../hooks/useAppContext';
import { deleteEquipment } from '../../usecases/equipment/deleteEquipment';

interface EquipmentMenuProps {
  equipment: Equipment;
  /** Undefined while loading, when the confirmation could not name the count. */
  recordCount: number | undefined;
}

export function EquipmentMenu({
  equipment: { id: equipmentId, name },
  recordCount,
}: EquipmentMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('equipment.delete.title'),
      message: recordCount
        ? t('equipment.delete.unlinkMessage', { count: recordCount })
        : t('equipment.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteEquipment(context, equipmentId);
      toast.showSuccess(t('equipment.delete.done'));
      navigation.goBack();
    }
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('equipment.edit')}
        onPress={() => navigation.navigate('EquipmentForm', { equipmentId })}
      />
      <MenuButton
        title={name}
        actions={[
          {
            label: t('equipment.delete.action'),
            icon: 'trash-outline',
            destructive: true,
            disabled: recordCount === undefined,
            onPress: () => confirmDeletion().catch(showError),
          },
        ]}
      />
    </>
  );
}
