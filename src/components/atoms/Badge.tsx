import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text preset="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
});
