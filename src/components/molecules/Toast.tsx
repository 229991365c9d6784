import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createThemedStyles, radii, shadows, spacing, ThemeContext } from '../../theme';
import { Button } from '../atoms/Button';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';

export interface ToastProps {
  message: string;
  action?: { label: string; onPress(): void };
}

export function Toast({ message, action }: ToastProps) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Row gap="none" style={[styles.toast, !action && styles.nonInteractive]}>
      <ThemeContext value="navy">
        <Text role="alert" fill style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="link" label={action.label} onPress={action.onPress} />}
      </ThemeContext>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.floating,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
