import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/ui';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import type { RecordTarget } from '../../domain/record';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosavedTitle } from '../../hooks/useAutosavedTitle';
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
  const inputProps = useAutosavedTitle(target.id, storedTitle ?? '', title =>
    updateRecord(context, target, { title }),
  );
  const isCleared = storedTitle !== null && inputProps.value.trim() === '';

  return (
    <TextField
      variant="title"
      label={t('editor.title')}
      hideLabel
      placeholder={t('editor.titlePlaceholder')}
      {...inputProps}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      selectTextOnFocus={inputProps.value === defaultTitle}
      maxLength={MAX_TITLE_LENGTH}
      error={isCleared ? t('editor.titleRequired') : null}
    />
  );
}
