import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { ModalBackdrop } from './ModalBackdrop';

interface DialogProps {
  title: string;
  message?: string;
  onClose(): void;
  /** The dialog's buttons. */
  children: ReactNode;
}

export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();

  return (
    <ModalBackdrop label={title} justify="center" onClose={onClose}>
      <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
        <Stack gap="sm">
          <Text role="heading" preset="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
        <Stack gap="sm">{children}</Stack>
      </ScrollView>
    </ModalBackdrop>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexGrow: 0,
    width: '86%',
    maxWidth: 360,
    maxHeight: '80%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
}));
