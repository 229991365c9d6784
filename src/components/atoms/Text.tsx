import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  LIMITED_FONT_SCALE,
  textPresets,
  useTheme,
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
  const { colors } = useTheme();
  const isLarge = preset === 'figure' || preset === 'title';

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? LIMITED_FONT_SCALE : undefined}
      style={[
        styles[preset],
        { color: colors[color], textAlign: align },
        fill ? styles.fill : styles.shrink,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textPresets, fill: { flex: 1 }, shrink: { flexShrink: 1 } });
