import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Section } from '../../components/ui';
import { DictationField } from '../../components/voice/DictationField';
import { MAX_FINDING_LENGTH } from '../../domain/limits';
import { useRecordField, type RecordFieldProps } from './useRecordField';

export function FindingSection({
  target,
  storedValue,
}: RecordFieldProps<'finding'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [finding, setFinding] = useRecordField(target, 'finding', storedValue);

  return (
    <Section title={t('editor.finding')}>
      <DictationField
        label={t('editor.finding')}
        isLabelHidden
        placeholder={t('editor.findingPlaceholder')}
        value={finding}
        maxLength={MAX_FINDING_LENGTH}
        onChangeText={setFinding}
        extraActions={
          <Chip
            label={t('voice.note')}
            icon="radio-button-on"
            iconTone="danger"
            onPress={() => navigation.navigate('VoiceNoteRecorder', { target })}
          />
        }
      />
    </Section>
  );
}
