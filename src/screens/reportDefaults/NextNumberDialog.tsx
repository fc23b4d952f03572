import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, TextField } from '../../components/ui';
import {
  MAX_REPORT_SEQUENCE_NUMBER,
  parseSequenceNumber,
} from '../../domain/reportRules';
import { hasErrorCode } from '../../domain/errors';
import { useAppContext } from '../../hooks/useAppContext';
import { getErrorMessage } from '../../i18n';
import {
  raiseNextReportNumber,
  type NextReportNumber,
} from '../../usecases/reports/reportNumbers';

interface NextNumberDialogProps extends NextReportNumber {
  onClose(): void;
}

export function NextNumberDialog({
  year,
  sequenceNumber,
  onClose,
}: NextNumberDialogProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const [text, setText] = useState(String(sequenceNumber));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveNumber(): Promise<void> {
    try {
      await raiseNextReportNumber(context, parseSequenceNumber(text));
      onClose();
    } catch (error) {
      setErrorMessage(
        hasErrorCode(error, 'invalidInput')
          ? t('preview.defaults.numberInvalid', {
              min: sequenceNumber,
              max: MAX_REPORT_SEQUENCE_NUMBER,
            })
          : getErrorMessage(t, error),
      );
    }
  }

  return (
    <Dialog
      title={t('preview.defaults.nextNumber')}
      message={t('preview.defaults.numberHint')}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        { label: t('common.save'), onPress: saveNumber },
      ]}
    >
      <TextField
        label={t('preview.defaults.number', { year })}
        value={text}
        error={errorMessage}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChangeText={changedText => {
          setText(changedText);
          setErrorMessage(null);
        }}
        onSubmitEditing={saveNumber}
      />
    </Dialog>
  );
}
