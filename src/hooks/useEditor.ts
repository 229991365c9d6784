import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDialogs, type ConfirmOptions } from '../context/DialogContext';
import { useModalRegistration } from '../context/ModalCountContext';
import { useServices } from '../context/ServicesContext';
import { useLocale } from '../i18n/LocaleContext';
import { useCloseRoute } from './useCloseRoute';

interface EditorOptions<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Stores the valid `values`. Returning false keeps the editor open. */
  onSave(values: Output): void | boolean | Promise<void | boolean>;
  /** For a prefill that closing discards: asks with `dialog` even if the form is unedited. */
  discardGuard?: { dialog: ConfirmOptions; onDiscard(): void };
  /** Closes the editor, so that saving cannot recreate an entity that was deleted meanwhile. */
  isDeleted?: boolean;
}

/** The behaviour of every editor screen: save once, confirm a delete, and ask before discarding. */
export function useEditor<Input extends FieldValues, Output>({
  form,
  onSave,
  discardGuard,
  isDeleted,
}: EditorOptions<Input, Output>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const { haptics } = useServices();
  const closeRoute = useCloseRoute();
  // A ref, because the removal that `finishEditing` starts reads it before the next render.
  const statusRef = useRef<'editing' | 'saving' | 'finished'>('editing');

  useModalRegistration();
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
      closeRoute();
    }
  }

  const handleDeletion = useEffectEvent(finishEditing);
  useEffect(() => {
    if (isDeleted) {
      handleDeletion();
    }
  }, [isDeleted]);

  async function saveValues(values: Output) {
    if (statusRef.current !== 'editing') {
      return;
    }
    statusRef.current = 'saving';
    let isSaved = false;
    try {
      const result = onSave(values);
      // Awaiting a synchronous save would let React re-render the editor just before it closes.
      isSaved = (result instanceof Promise ? await result : result) !== false;
    } finally {
      // If `onSave` replaced the entity, `isDeleted` has already closed the editor.
      if (statusRef.current === 'saving') {
        statusRef.current = 'editing';
      }
    }
    if (isSaved) {
      haptics.playImpact();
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
    handleClose: closeRoute,
    confirmDelete,
    finishEditing,
  };
}
