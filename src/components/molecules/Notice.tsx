import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { TONES, type Tone } from '../atoms/tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

/** An inline banner that stays while its condition holds. */
export function Notice({ message, tone = 'warning', action }: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
  action: { marginBottom: -spacing.sm },
});
