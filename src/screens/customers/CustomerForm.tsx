import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ContactFields } from '../../components/customers/ContactFields';
import { useFormSave } from '../../components/forms/useFormSave';
import {
  Button,
  Screen,
  SegmentedControl,
  TextField,
  useValidatedForm,
} from '../../components/ui';
import {
  CUSTOMER_KINDS,
  customerFieldsSchema,
  type Customer,
  type CustomerFields,
} from '../../domain/customer';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { useAppContext } from '../../hooks/useAppContext';
import { createCustomer } from '../../usecases/customers/createCustomer';
import { updateCustomer } from '../../usecases/customers/updateCustomer';
import { useDeleteCustomer } from './useDeleteCustomer';

const EMPTY_FIELDS: CustomerFields = {
  kind: 'company',
  name: '',
  contactName: '',
  address: '',
  phone: '',
  email: '',
  notes: '',
};

const NAME_INPUT_PROPS = {
  maxLength: MAX_TEXT_LENGTH,
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

/** Without `customer`, creates one. Closes its screen after a successful save. */
export function CustomerForm({
  customer,
}: {
  customer?: Customer;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const form = useValidatedForm(customerFieldsSchema, customer ?? EMPTY_FIELDS);
  const nameInput = useRef<TextInput>(null);
  const contactInput = useRef<TextInput>(null);
  const addressInput = useRef<TextInput>(null);
  const { isSaving, saveAndClose, allowLeaving } = useFormSave({
    hasUnsavedChanges: form.isDirty,
    successMessage: t('customers.saved'),
    save: (fields: CustomerFields) =>
      customer
        ? updateCustomer(context, customer.id, fields)
        : createCustomer(context, fields),
  });
  const deletion = useDeleteCustomer(() => {
    allowLeaving();
    // The previous screen may be the deleted customer's workspace.
    navigation.dispatch(StackActions.popToTop());
  });

  function submitForm(): void {
    const fields = form.validate();
    if (fields) {
      saveAndClose({ ...fields, name: fields.name.trim() });
    } else {
      nameInput.current?.focus();
    }
  }

  return (
    <Screen
      title={customer ? t('customers.edit') : t('customers.add')}
      footer={
        <Button
          label={t('common.save')}
          loading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <SegmentedControl
        label={t('customers.fields.kind')}
        options={CUSTOMER_KINDS.map(value => ({
          value,
          label: t(`customers.kinds.${value}`),
        }))}
        value={form.values.kind}
        onChange={kind => form.setValue('kind', kind)}
      />
      <TextField
        ref={nameInput}
        label={t('customers.fields.name')}
        onSubmitEditing={() => contactInput.current?.focus()}
        {...NAME_INPUT_PROPS}
        {...form.getFieldProps('name')}
      />
      <TextField
        ref={contactInput}
        label={t('customers.fields.contactName')}
        onSubmitEditing={() => addressInput.current?.focus()}
        {...NAME_INPUT_PROPS}
        {...form.getFieldProps('contactName')}
      />
      <ContactFields
        addressRef={addressInput}
        getFieldProps={form.getFieldProps}
      />
      <TextField
        multiline
        label={t('customers.fields.notes')}
        hint={t('equipment.form.notesHint')}
        maxLength={MAX_TEXT_LENGTH}
        {...form.getFieldProps('notes')}
      />
      {customer && (
        <Button
          variant="dangerText"
          size="medium"
          icon="trash-outline"
          label={t('customers.delete.action')}
          loading={deletion.isPending}
          onPress={() => deletion.mutate(customer)}
        />
      )}
    </Screen>
  );
}
