import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ContactFields } from '../../components/customers/ContactFields';
import { useFormSave } from '../../components/forms/useFormSave';
import {
  Button,
  Screen,
  SectionTitle,
  TextField,
  useValidatedForm,
} from '../../components/ui';
import {
  businessProfileFieldsSchema,
  type BusinessProfileFields,
} from '../../domain/businessProfile';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { useAppContext } from '../../hooks/useAppContext';
import type { EditableProfile } from '../../usecases/businessProfile/loadBusinessProfile';
import { saveBusinessProfile } from '../../usecases/businessProfile/saveBusinessProfile';
import { HeaderPreview } from './HeaderPreview';
import { LogoButtons } from './LogoButtons';

export function BusinessProfileForm({
  profile,
}: {
  profile: EditableProfile;
}): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const form = useValidatedForm(businessProfileFieldsSchema, profile.fields);
  const [logo, setLogo] = useState(profile.logo);
  const hasLogoChanged = logo !== profile.logo;
  const nameInput = useRef<TextInput>(null);
  const addressInput = useRef<TextInput>(null);
  const { isSaving, saveAndClose } = useFormSave({
    hasUnsavedChanges: form.isDirty || hasLogoChanged,
    successMessage: t('pro.profile.saved'),
    save: (fields: BusinessProfileFields) =>
      saveBusinessProfile(
        context,
        fields,
        logo && !hasLogoChanged ? 'unchanged' : logo,
      ),
  });

  function submitForm(): void {
    const fields = form.validate();
    if (fields) {
      saveAndClose({ ...fields, companyName: fields.companyName.trim() });
    } else {
      nameInput.current?.focus();
    }
  }

  return (
    <Screen
      title={t('pro.profile.title')}
      footer={
        <Button
          label={t('common.save')}
          loading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <SectionTitle>{t('pro.profile.preview')}</SectionTitle>
      <HeaderPreview fields={form.values} logo={logo} />
      <LogoButtons hasLogo={logo !== null} onChange={setLogo} />
      <TextField
        ref={nameInput}
        label={t('pro.profile.companyName')}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressInput.current?.focus()}
        {...form.getFieldProps('companyName')}
      />
      <ContactFields
        addressRef={addressInput}
        getFieldProps={form.getFieldProps}
      />
    </Screen>
  );
}
