import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ControlIndicator,
  DateField,
  Pressable,
  TextField,
} from '../../../components/ui';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import type { RecommendedAction } from '../../../domain/recommendedAction';
import { useAppContext } from '../../../hooks/useAppContext';
import { useAutosavedValue } from '../../../hooks/useAutosave';
import { sizes, spacing } from '../../../theme';
import {
  deleteAction,
  moveAction,
  updateAction,
  type ActionInput,
} from '../../../usecases/actions/editActions';
import { RowMenu } from '../RowMenu';

interface ActionRowProps {
  action: RecommendedAction;
  /** The local calendar date. */
  today: string;
  isLast: boolean;
  /** The active row is the one that was added or focused last. */
  isActive: boolean;
  onActivate(id: string): void;
}

export const ActionRow = memo(function ActionRowContent({
  action,
  today,
  isLast,
  isActive,
  onActivate,
}: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const [{ text, dueDate, done }, setInput] = useAutosavedValue<ActionInput>(
    `${action.recordId}/action/${action.id}`,
    action,
    input => updateAction(context, action, input),
  );
  const number = action.position + 1;
  const isPastDue = !done && dueDate !== null && dueDate < today;

  function changeInput(changes: Partial<ActionInput>): void {
    setInput({ text, dueDate, done, ...changes });
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="checkbox"
        aria-label={t('editor.actions.done', { number })}
        aria-checked={done}
        onPress={() => changeInput({ done: !done })}
        style={styles.checkbox}
      >
        <ControlIndicator control="checkbox" checked={done} />
      </Pressable>
      <View style={styles.fields}>
        <TextField
          label={t('editor.actions.text', { number })}
          hideLabel
          placeholder={t('editor.actions.placeholder')}
          value={text}
          maxLength={MAX_TEXT_LENGTH}
          multiline
          minLineCount={1}
          autoFocus={isActive}
          onFocus={() => onActivate(action.id)}
          onChangeText={nextText => changeInput({ text: nextText })}
        />
        {(isActive || dueDate !== null) && (
          <DateField
            variant="chip"
            label={t('editor.actions.dueDate')}
            clearLabel={t('editor.actions.clearDueDate')}
            value={dueDate}
            tone={isPastDue ? 'danger' : undefined}
            error={isPastDue ? t('editor.deadline.overdue') : null}
            onChange={date => changeInput({ dueDate: date })}
          />
        )}
      </View>
      <RowMenu
        label={t('editor.actions.options', { number })}
        title={text.trim() || t('editor.actions.text', { number })}
        deleteQuestion={text === '' ? null : t('editor.actions.deleteTitle')}
        isFirst={action.position === 0}
        isLast={isLast}
        onMove={offset => moveAction(context, action, offset)}
        onDelete={() => deleteAction(context, action)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The margins align the 24 dp checkbox, not its touch target, with the title.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginStart: -10,
    marginEnd: -spacing.md,
  },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.input,
  },
  fields: { flex: 1, gap: 6 },
});
