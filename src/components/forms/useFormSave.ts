import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useShowError, useToast, useUnsavedChangesGuard } from '../ui';

interface FormSaveOptions<Fields> {
  hasUnsavedChanges: boolean;
  successMessage: string;
  save(fields: Fields): Promise<unknown>;
}

interface FormSave<Fields> {
  /** Stays true after a successful save, while the screen closes. */
  isSaving: boolean;
  saveAndClose(fields: Fields): void;
  /** Lets the screen close without asking about unsaved changes. */
  allowLeaving(): void;
}

/** Guards a form's screen against unsaved changes, and closes it after a save. */
export function useFormSave<Fields>({
  hasUnsavedChanges,
  successMessage,
  save,
}: FormSaveOptions<Fields>): FormSave<Fields> {
  const navigation = useNavigation();
  const toast = useToast();
  const allowLeaving = useUnsavedChangesGuard(hasUnsavedChanges);
  const { isPending, isSuccess, mutate } = useMutation({
    mutationFn: (fields: Fields) => save(fields),
    onSuccess() {
      allowLeaving();
      toast.showSuccess(successMessage);
      navigation.goBack();
    },
    onError: useShowError(),
  });
  return {
    isSaving: isPending || isSuccess,
    saveAndClose: mutate,
    allowLeaving,
  };
}
