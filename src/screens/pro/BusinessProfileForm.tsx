import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ContactFields } from '../../components/customers/ContactFields';
import {
  Button,
  Screen,
  SectionTitle,
  TextField,
  useShowError,
  useToast,
  useUnsavedChangesGuard,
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
  const navigation = useNavigation();
  const context = useAppContext();
  const toast = useToast();
  const form = useValidatedForm(businessProfileFieldsSchema, profile.fields);
  const [logo, setLogo] = useState(profile.logo);
  const hasLogoChanged = logo !== profile.logo;
  const allowLeaving = useUnsavedChangesGuard(form.isDirty || hasLogoChanged);
  const nameInput = useRef<TextInput>(null);
  const addressInput = useRef<TextInput>(null);
  const saving = useMutation({
    mutationFn: (fields: BusinessProfileFields) =>
      saveBusinessProfile(
        context,
        fields,
        logo && !hasLogoChanged ? 'unchanged' : logo,
      ),
    onSuccess() {
      allowLeaving();
      toast.showSuccess(t('pro.profile.saved'));
      navigation.goBack();
    },
    onError: useShowError(),
  });

  function submitForm(): void {
    const fields = form.validate();
    if (fields) {
      saving.mutate({ ...fields, companyName: fields.companyName.trim() });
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
          loading={saving.isPending || saving.isSuccess}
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
