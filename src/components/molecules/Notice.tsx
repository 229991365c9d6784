import Info from 'lucide-react-native/icons/info';
import { createContext, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { TONES, type Tone } from '../atoms/tones';

/** Scrolls the enclosing screen until `element` is visible. */
export const ScrollIntoViewContext = createContext<((element: HostInstance) => void) | null>(null);

interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  /** For the result of a tap, which can appear outside the viewport. */
  scrollsIntoView?: boolean;
}

/** An inline banner that stays while its condition holds. */
export function Notice({ message, tone = 'warning', action, scrollsIntoView }: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const ref = useRef<HostInstance>(null);

  useEffect(() => {
    if (scrollsIntoView && ref.current) {
      scrollIntoView?.(ref.current);
    }
  }, [scrollsIntoView, scrollIntoView, message]);

  return (
    <View ref={ref} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon source={Info} color={foreground} size={18} />
      <Stack fill>
        <Text role="alert" preset="caption">
          {message}
        </Text>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text preset="bodyStrong" color={tone === 'neutral' ? 'accentText' : foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  action: { marginBottom: -spacing.sm },
});
