import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/records/ChipRow';
import { Chip, Field } from '../../../components/ui';
import {
  MAX_DIGIT_COUNT,
  type ParsedValue,
} from '../../../domain/parseMeasuredValue';
import { useFormatters } from '../../../hooks/useFormatters';

interface MeasurementErrorProps {
  parsed: ParsedValue;
  hasUnit: boolean;
  /** True while the value has the focus, when `0,` is not an error yet. */
  isTyping: boolean;
  onChooseReading(valueText: string): void;
}

/** Says why a typed measurement has no value, and asks about an ambiguous one. */
export function MeasurementError({
  parsed,
  hasUnit,
  isTyping,
  onChooseReading,
}: MeasurementErrorProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();

  function getMessage(): string | null {
    const example = formatDecimal(0.35, 2);
    switch (parsed.status) {
      case 'empty':
        return null;
      case 'incomplete':
        return isTyping ? null : t('measurements.invalid', { example });
      case 'invalid':
        return t('measurements.invalid', { example });
      case 'tooManyDigits':
        return t('measurements.tooManyDigits', { max: MAX_DIGIT_COUNT });
      case 'ambiguous':
        return t('measurements.ambiguous');
      case 'valid':
        return hasUnit ? null : t('measurements.unitRequired');
    }
  }

  const message = getMessage();
  if (message === null) {
    return null;
  }
  return (
    <>
      <Field error={message}>{null}</Field>
      {parsed.status === 'ambiguous' && (
        <ChipRow>
          {[parsed.decimalText, parsed.integerText].map(valueText => (
            <Chip
              key={valueText}
              label={valueText}
              tone="primary"
              onPress={() => onChooseReading(valueText)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
