import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadableItems } from '../../../components/records/UnreadableItems';
import { Button, Section, useShowError } from '../../../components/ui';
import type { RecordTarget } from '../../../domain/record';
import type { RecordDetail } from '../../../domain/recordDetail';
import { useAppContext } from '../../../hooks/useAppContext';
import { useToday } from '../../../hooks/useToday';
import { addAction } from '../../../usecases/actions/editActions';
import { ActionRow } from './ActionRow';

interface ActionsSectionProps {
  target: RecordTarget;
  detail: RecordDetail;
}

export function ActionsSection({
  target,
  detail,
}: ActionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const showError = useShowError();
  const [activeId, setActiveId] = useState<string | null>(null);

  return (
    <Section title={t('editor.actions.title')}>
      {detail.actions.map((action, index) => (
        <ActionRow
          key={action.id}
          action={action}
          today={today}
          isLast={index === detail.actions.length - 1}
          isActive={action.id === activeId}
          onActivate={setActiveId}
        />
      ))}
      <UnreadableItems detail={detail} tableName="actions" />
      <Button
        variant="secondary"
        size="medium"
        icon="add"
        label={t('editor.actions.add')}
        onPress={() => addAction(context, target).then(setActiveId, showError)}
      />
    </Section>
  );
}
