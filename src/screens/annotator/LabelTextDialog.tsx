import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, TextField, useConfirm } from '../../components/ui';
import type { Annotation } from '../../domain/annotation';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import type { AnnotationStore } from '../../store/annotationStore';

interface LabelTextDialogProps {
  store: AnnotationStore;
  label: Annotation;
}

/** Edits a text's content or a numbered point's note. */
export function LabelTextDialog({
  store,
  label,
}: LabelTextDialogProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [typedText, setTypedText] = useState(label.text);
  const { putAnnotation, setTextTarget } = store.getState();
  const isNote = label.kind === 'number';
  const text = typedText.trim();

  async function cancelEditing(): Promise<void> {
    const mayClose =
      text === label.text ||
      (await confirm({
        title: t('common.unsavedChanges.discardTitle'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        confirmLabel: t('common.discard'),
        destructive: true,
      }));
    if (mayClose) {
      setTextTarget(null);
    }
  }

  function applyText(): void {
    if (text !== label.text) {
      putAnnotation({ ...label, text });
    }
    setTextTarget(null);
  }

  return (
    <Dialog
      title={
        isNote
          ? t('annotator.names.number', { number: label.number })
          : t('annotator.textDialog.title')
      }
      onClose={cancelEditing}
      actions={[
        {
          label: t('common.cancel'),
          variant: 'secondary',
          onPress: cancelEditing,
        },
        {
          label: t('common.done'),
          disabled: !isNote && text === '',
          onPress: applyText,
        },
      ]}
    >
      <TextField
        autoFocus
        multiline
        minLineCount={2}
        label={
          isNote ? t('annotator.textDialog.note') : t('annotator.tools.text')
        }
        hideLabel={!isNote}
        hint={isNote ? t('annotator.textDialog.noteHint') : undefined}
        maxLength={MAX_TEXT_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
      />
    </Dialog>
  );
}
