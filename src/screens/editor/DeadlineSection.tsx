import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/records/ChipRow';
import { Badge, Chip, DateField, Section } from '../../components/ui';
import { addDays } from '../../domain/calendarDate';
import { isOverdue, type Status } from '../../domain/record';
import { useToday } from '../../hooks/useToday';
import { useRecordField, type RecordFieldProps } from './useRecordField';

const QUICK_CHOICES = [
  { name: 'tomorrow', dayCount: 1 },
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
] as const;

export function DeadlineSection({
  target,
  storedValue,
  status,
}: RecordFieldProps<'deadline'> & { status: Status }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [deadline, setDeadline] = useRecordField(
    target,
    'deadline',
    storedValue,
  );
  const showsOverdue = isOverdue({ deadline, status }, today);

  return (
    <Section title={t('editor.deadline.label')}>
      <DateField
        label={t('editor.deadline.label')}
        hideLabel
        placeholder={t('editor.deadline.none')}
        clearLabel={t('editor.deadline.clear')}
        value={deadline}
        onChange={setDeadline}
        tone={showsOverdue ? 'danger' : undefined}
      />
      {showsOverdue && (
        <Badge label={t('editor.deadline.overdue')} icon="time" tint="error" />
      )}
      {deadline === null && (
        <ChipRow>
          {QUICK_CHOICES.map(({ name, dayCount }) => (
            <Chip
              key={name}
              label={t(`editor.deadline.${name}`)}
              onPress={() => setDeadline(addDays(today, dayCount))}
            />
          ))}
        </ChipRow>
      )}
    </Section>
  );
}
