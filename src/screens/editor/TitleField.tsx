import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/ui';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import type { RecordTarget } from '../../domain/record';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosavedValue } from '../../hooks/useAutosave';
import { updateRecord } from '../../usecases/records/updateRecord';

interface TitleFieldProps {
  target: RecordTarget;
  /** Null while the record is not stored. */
  storedTitle: string | null;
}

export function TitleField({
  target,
  storedTitle,
}: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const [defaultTitle] = useState(target.seed?.title);
  const [title, setTitle] = useAutosavedValue(
    `${target.id}/title`,
    storedTitle ?? '',
    async text => {
      if (text.trim() !== '') {
        await updateRecord(context, target, { title: text.trim() });
      }
    },
  );
  const isCleared = storedTitle !== null && title.trim() === '';

  return (
    <TextField
      variant="title"
      label={t('editor.title')}
      hideLabel
      placeholder={t('editor.titlePlaceholder')}
      value={title}
      // The field is multiline only so that a long title wraps.
      onChangeText={text => setTitle(text.replace(/[\r\n]+/g, ' '))}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      selectTextOnFocus={title === defaultTitle}
      maxLength={MAX_TITLE_LENGTH}
      error={isCleared ? t('editor.titleRequired') : null}
    />
  );
}
