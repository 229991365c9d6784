import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../atoms/Button';
import { FieldErrorRefContext } from '../atoms/FieldError';
import { Screen } from './Screen';
import { NestedFormContext, type SubmitNestedForm } from './nestedForm';
import { useErrorScrolling } from './useErrorScrolling';

interface EditorScreenProps {
  title: string;
  onClose(): void;
  onSave(): Promise<void>;
  children: ReactNode;
}

/** A form with Close and Save in the title bar, where the keyboard cannot cover them. */
export function EditorScreen({ title, onClose, onSave, children }: EditorScreenProps) {
  const { t } = useTranslation();
  const submitNestedFormRef = useRef<SubmitNestedForm>(null);
  const { scrollRef, contentRef, registerError, scrollToFirstError } = useErrorScrolling();

  async function handleSave() {
    const isNestedFormValid = (await submitNestedFormRef.current?.()) ?? true;
    if (isNestedFormValid) {
      await onSave();
    }
    // The errors render after the submit has settled.
    requestAnimationFrame(scrollToFirstError);
  }

  return (
    <Screen
      title={title}
      onClose={onClose}
      scrollRef={scrollRef}
      actions={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <NestedFormContext value={submitNestedFormRef}>
        <FieldErrorRefContext value={registerError}>
          <View ref={contentRef} style={styles.content}>
            {children}
          </View>
        </FieldErrorRefContext>
      </NestedFormContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
