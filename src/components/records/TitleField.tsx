import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { useAutosavedTitle } from '../../hooks/useAutosavedTitle';
import { TextField } from '../ui';

interface TitleFieldProps {
  /** The id of the record or visit report. */
  subjectId: string;
  /** Null while the subject is not stored. */
  storedTitle: string | null;
  /** A generated title, which focus selects so that typing replaces it. */
  defaultTitle?: string;
  placeholder: string;
  onSave(title: string): Promise<unknown>;
}

/** While the field is empty, the last title stays stored. */
export function TitleField({
  subjectId,
  storedTitle,
  defaultTitle,
  placeholder,
  onSave,
}: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const [initialDefaultTitle] = useState(defaultTitle);
  const inputProps = useAutosavedTitle(subjectId, storedTitle ?? '', onSave);
  const isCleared = storedTitle !== null && inputProps.value.trim() === '';

  return (
    <TextField
      variant="title"
      label={t('editor.title')}
      hideLabel
      placeholder={placeholder}
      {...inputProps}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      selectTextOnFocus={inputProps.value === initialDefaultTitle}
      maxLength={MAX_TITLE_LENGTH}
      error={isCleared ? t('editor.titleRequired') : null}
    />
  );
}
