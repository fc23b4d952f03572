import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeverityPicker } from '../../components/records/SeverityPicker';
import { Section } from '../../components/ui';
import { useRecordField, type RecordFieldProps } from './useRecordField';

export function SeveritySection({
  target,
  storedValue,
}: RecordFieldProps<'severity'>): ReactElement {
  const { t } = useTranslation();
  const [severity, setSeverity] = useRecordField(
    target,
    'severity',
    storedValue,
  );
  return (
    <Section title={t('severity.label')}>
      <SeverityPicker value={severity} onChange={setSeverity} />
    </Section>
  );
}
