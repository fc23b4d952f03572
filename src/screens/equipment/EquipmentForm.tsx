import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useFormSave } from '../../components/forms/useFormSave';
import {
  Banner,
  Button,
  OptionRow,
  Screen,
  Section,
  TextField,
  useValidatedForm,
} from '../../components/ui';
import {
  equipmentFieldsSchema,
  type EquipmentFields,
} from '../../domain/equipment';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { isReadable } from '../../domain/storedRow';
import { useAccess } from '../../hooks/useAccess';
import { useStoredList } from '../../hooks/useStoredQuery';

const FIELD_NAMES = [
  'name',
  'locationText',
  'type',
  'manufacturer',
  'model',
  'serial',
] as const;

interface EquipmentFormProps {
  title: string;
  initialFields: EquipmentFields;
  canChooseCustomer: boolean;
  /** True when a change of customer affects linked records. */
  hasRecords?: boolean;
  onSave(fields: EquipmentFields): Promise<unknown>;
}

/** Closes its screen after a successful save. */
export function EquipmentForm({
  title,
  initialFields,
  canChooseCustomer,
  hasRecords = false,
  onSave,
}: EquipmentFormProps): ReactElement {
  const { t } = useTranslation();
  const { showsCustomers } = useAccess();
  const { data: customers = [] } = useStoredList('customers', {
    enabled: showsCustomers,
  });
  const form = useValidatedForm(equipmentFieldsSchema, initialFields);
  const inputs = useRef<(TextInput | null)[]>([]);
  const { isSaving, saveAndClose } = useFormSave({
    hasUnsavedChanges: form.isDirty,
    successMessage: t('equipment.form.saved'),
    save: onSave,
  });

  const hasNewCustomer =
    form.values.customerId !== null &&
    form.values.customerId !== initialFields.customerId;

  function submitForm(): void {
    const fields = form.validate();
    if (fields) {
      saveAndClose({ ...fields, name: fields.name.trim() });
    } else {
      // The name is the only required field, and it may be scrolled away.
      inputs.current[0]?.focus();
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          loading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {canChooseCustomer && customers.length > 0 && (
        <Section variant="list">
          <OptionRow
            icon="people-outline"
            title={t('equipment.fields.customer')}
            options={[
              { value: null, label: t('equipment.form.noCustomer') },
              ...customers
                .filter(isReadable)
                .map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={form.values.customerId}
            onChange={customerId => form.setValue('customerId', customerId)}
          />
        </Section>
      )}
      {hasRecords && hasNewCustomer && (
        <Banner
          variant="warning"
          message={t('customers.assign.equipmentHint')}
        />
      )}
      {FIELD_NAMES.map((name, index) => (
        <TextField
          key={name}
          ref={input => {
            inputs.current[index] = input;
          }}
          label={t(`equipment.fields.${name}`)}
          maxLength={MAX_TEXT_LENGTH}
          autoCorrect={false}
          autoCapitalize={name === 'serial' ? 'characters' : 'sentences'}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          {...form.getFieldProps(name)}
        />
      ))}
      <TextField
        multiline
        ref={input => {
          inputs.current[FIELD_NAMES.length] = input;
        }}
        label={t('equipment.fields.notes')}
        hint={t('equipment.form.notesHint')}
        maxLength={MAX_TEXT_LENGTH}
        {...form.getFieldProps('notes')}
      />
    </Screen>
  );
}
