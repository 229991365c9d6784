import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../atoms/Button';
import { Screen } from './Screen';
import { NestedFormContext, type SubmitNestedForm } from './nestedForm';

interface EditorScreenProps {
  title: string;
  onClose(): void;
  onSave(): void;
  children: ReactNode;
}

/** A form with Close and Save in the title bar, where the keyboard cannot cover them. */
export function EditorScreen({ title, onClose, onSave, children }: EditorScreenProps) {
  const { t } = useTranslation();
  const submitNestedFormRef = useRef<SubmitNestedForm>(null);

  async function handleSave() {
    const isNestedFormValid = (await submitNestedFormRef.current?.()) ?? true;
    if (isNestedFormValid) {
      onSave();
    }
  }

  return (
    <Screen
      title={title}
      onClose={onClose}
      actions={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <NestedFormContext value={submitNestedFormRef}>{children}</NestedFormContext>
    </Screen>
  );
}
