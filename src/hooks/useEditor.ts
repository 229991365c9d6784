import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialogs, type ConfirmOptions } from '../context/DialogContext';

interface EditorOptions<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Stores the valid `values`. Returning false keeps the editor open. */
  onSave(values: Output): void | boolean | Promise<void | boolean>;
  /** For a prefill that would be lost: asks with `dialog` even if the form is unedited. */
  discardGuard?: { dialog: ConfirmOptions; onDiscard(): void };
}

/** The behaviour of every editor screen: save once, confirm a delete, and ask before discarding. */
export function useEditor<Input extends FieldValues, Output>({
  form,
  onSave,
  discardGuard,
}: EditorOptions<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  // A ref, because a second tap can arrive before the next render.
  const statusRef = useRef<'editing' | 'saving' | 'finished'>('editing');

  usePreventRemove(form.formState.isDirty || discardGuard !== undefined, async ({ data }) => {
    if (statusRef.current === 'finished') {
      navigation.dispatch(data.action);
    } else if (
      await requestConfirmation(
        discardGuard?.dialog ?? t('common.discardDialog', { returnObjects: true }),
      )
    ) {
      discardGuard?.onDiscard();
      navigation.dispatch(data.action);
    }
  });

  /** Closes the editor without asking about unsaved changes. */
  function finishEditing() {
    if (statusRef.current !== 'finished') {
      statusRef.current = 'finished';
      navigation.goBack();
    }
  }

  async function saveValues(values: Output) {
    if (statusRef.current !== 'editing') {
      return;
    }
    statusRef.current = 'saving';
    let isSaved = false;
    try {
      isSaved = (await onSave(values)) !== false;
    } finally {
      statusRef.current = 'editing';
    }
    if (isSaved) {
      finishEditing();
    }
  }

  async function confirmDelete(dialog: ConfirmOptions, onDelete: () => void) {
    if (await requestConfirmation(dialog)) {
      onDelete();
      finishEditing();
    }
  }

  return {
    handleSave: () => form.handleSubmit(saveValues)(),
    handleClose: () => navigation.goBack(),
    confirmDelete,
    finishEditing,
  };
}
