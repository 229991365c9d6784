import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { spacing } from '../../theme';
import { Button } from '../atoms/Button';
import { FieldErrorRefContext } from '../atoms/FieldError';
import { Screen } from './Screen';
import { useErrorScrolling } from './useErrorScrolling';

interface EditorScreenProps {
  title: string;
  onClose(): void;
  onSave(): Promise<void>;
  children: ReactNode;
}

/** A form with Close and Save in the title bar, where the keyboard cannot cover them. */
export function EditorScreen({ title, onClose, onSave, children }: EditorScreenProps) {
  const { t } = useLocale();
  const { scrollRef, contentRef, registerError, scrollToFirstError } = useErrorScrolling();

  async function handleSave() {
    await onSave();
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
      <FieldErrorRefContext value={registerError}>
        <View ref={contentRef} style={styles.content}>
          {children}
        </View>
      </FieldErrorRefContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
