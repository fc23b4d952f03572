import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm, useShowError, useToast } from '../../components/ui';
import type { Customer } from '../../domain/customer';
import { useAppContext } from '../../hooks/useAppContext';
import {
  countCustomerLinks,
  deleteCustomer,
} from '../../usecases/customers/deleteCustomer';

/** Confirms with the counts of what is kept, then deletes. */
export function useDeleteCustomer(
  onDeleted?: () => void,
): UseMutationResult<void, unknown, Customer> {
  const { t } = useTranslation();
  const context = useAppContext();
  const confirm = useConfirm();
  const toast = useToast();

  async function confirmDeletion({ id, name }: Customer): Promise<void> {
    const { recordCount, equipmentCount } = await countCustomerLinks(
      context,
      id,
    );
    const sentences = [
      recordCount > 0 && t('customers.delete.records', { count: recordCount }),
      equipmentCount > 0 &&
        t('customers.delete.equipment', { count: equipmentCount }),
      t('customers.delete.message'),
    ];
    const isConfirmed = await confirm({
      title: t('customers.delete.title', { name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteCustomer(context, id);
      toast.showSuccess(t('customers.delete.done'));
      onDeleted?.();
    }
  }

  return useMutation({ mutationFn: confirmDeletion, onError: useShowError() });
}
