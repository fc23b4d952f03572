import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  Button,
  Field,
  Screen,
  SegmentedControl,
  Text,
  TextField,
  useShowError,
  useUnsavedChangesGuard,
  useValidatedForm,
} from '../../components/ui';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import {
  signatureFieldsSchema,
  SIGNER_ROLES,
  type Signature,
} from '../../domain/signature';
import { getSubjectEntity, type SubjectDetail } from '../../domain/visitDetail';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useSettings';
import type { StackRoutes } from '../../navigation/routes';
import { addSignature } from '../../usecases/signatures/addSignature';
import { SignaturePad } from './SignaturePad';

type SignatureFormProps = StackRoutes['SignaturePad'] & {
  detail: SubjectDetail;
};

export function SignatureForm({
  subject,
  replaces,
  detail,
}: SignatureFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useNavigation();
  const showError = useShowError();
  const { technicianName } = useSettings();
  const [isSaving, setIsSaving] = useState(false);

  const defaultNames = { technician: technicianName, customer: '' };
  const nextRole = detail.signatures.some(({ role }) => role === 'technician')
    ? 'customer'
    : 'technician';
  const form = useValidatedForm(
    signatureFieldsSchema,
    {
      role: replaces?.role ?? nextRole,
      signerName: replaces?.signerName ?? defaultNames[nextRole],
      strokesSvg: '',
    },
    { required: t('signature.pad.nameRequired') },
  );
  const { role, signerName, strokesSvg } = form.values;
  const allowLeaving = useUnsavedChangesGuard(
    strokesSvg !== '' ||
      (signerName !== defaultNames[role] &&
        signerName !== replaces?.signerName),
  );
  const strokesError =
    form.errors.strokesSvg &&
    (strokesSvg === ''
      ? t('signature.pad.strokeRequired')
      : t('signature.pad.strokesTooLong'));

  function changeRole(newRole: Signature['role']): void {
    form.setValue('role', newRole);
    if (signerName === defaultNames[role]) {
      form.setValue('signerName', defaultNames[newRole]);
    }
  }

  async function saveSignature(): Promise<void> {
    const fields = form.validate();
    if (!fields) {
      return;
    }
    setIsSaving(true);
    try {
      await addSignature(context, subject, fields, replaces?.id);
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showError(error);
      setIsSaving(false);
    }
  }

  return (
    <Screen
      title={t('signature.pad.title')}
      actions={
        <Button
          variant="text"
          size="small"
          label={t('signature.pad.clear')}
          disabled={strokesSvg === ''}
          onPress={() => form.setValue('strokesSvg', '')}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          loading={isSaving}
          onPress={saveSignature}
        />
      }
    >
      <View>
        <Text variant="detail" tone="muted">
          {t('signature.pad.subject')}
        </Text>
        <Text variant="headline">{getSubjectEntity(detail).title}</Text>
      </View>
      <SegmentedControl
        label={t('signature.pad.role')}
        options={SIGNER_ROLES.map(value => ({
          value,
          label: t(`signature.roles.${value}`),
        }))}
        value={role}
        onChange={changeRole}
      />
      <TextField
        label={t('signature.pad.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}
        {...form.getFieldProps('signerName')}
      />
      <Field label={t('signature.pad.title')} error={strokesError}>
        <SignaturePad
          strokesSvg={strokesSvg}
          hasError={!!strokesError}
          onChange={pathData => {
            Keyboard.dismiss();
            form.setValue('strokesSvg', pathData);
          }}
        />
      </Field>
    </Screen>
  );
}
