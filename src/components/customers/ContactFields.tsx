import { useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { TextField, type TextFieldProps } from '../ui';

interface ContactFieldsProps {
  addressRef: Ref<TextInput>;
  getFieldProps(
    name: 'address' | 'phone' | 'email',
  ): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'>;
}

/** The address, phone and e-mail of a customer or of the Business Profile. */
export function ContactFields({
  addressRef,
  getFieldProps,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const emailInput = useRef<TextInput>(null);
  return (
    <>
      <TextField
        multiline
        ref={addressRef}
        minLineCount={2}
        label={t('customers.fields.address')}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        {...getFieldProps('address')}
      />
      <TextField
        label={t('customers.fields.phone')}
        maxLength={MAX_TEXT_LENGTH}
        inputMode="tel"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailInput.current?.focus()}
        {...getFieldProps('phone')}
      />
      <TextField
        ref={emailInput}
        label={t('customers.fields.email')}
        maxLength={MAX_TEXT_LENGTH}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getFieldProps('email')}
      />
    </>
  );
}
