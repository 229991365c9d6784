import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  createThemedStyles,
  LIMITED_FONT_SCALE,
  textPresets,
  type ColorRole,
  type TextPreset,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Takes the remaining width of its row. */
  fill?: boolean;
}

export function Text({ preset = 'body', color = 'text', align, fill, style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  const isLarge = preset === 'figure' || preset === 'title';

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? LIMITED_FONT_SCALE : undefined}
      style={[
        styles[preset],
        colorStyles[color],
        align && styles[align],
        fill ? styles.fill : styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

const styles = StyleSheet.create({
  ...textPresets,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
