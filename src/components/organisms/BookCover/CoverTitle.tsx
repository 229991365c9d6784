import { StyleSheet, useWindowDimensions } from 'react-native';
import { LIMITED_FONT_SCALE, spacing, textPresets } from '../../../theme';
import { Text } from '../../atoms/Text';
import { fitTitle } from './titleLayout';

const PADDING = 6;
const { fontSize: BASE_FONT_SIZE, lineHeight: BASE_LINE_HEIGHT } = textPresets.bodyStrong;

interface CoverTitleProps {
  title: string;
  width: number;
  height: number;
}

/** The title on a placeholder cover, sized so that no line ends inside a word. */
export function CoverTitle({ title, width, height }: CoverTitleProps) {
  const { fontScale } = useWindowDimensions();
  const maxFontSize = BASE_FONT_SIZE * Math.min(fontScale, LIMITED_FONT_SCALE);
  const { text, fontSize } = fitTitle(title, width - PADDING, maxFontSize);
  const lineHeight = (fontSize * BASE_LINE_HEIGHT) / BASE_FONT_SIZE;

  return (
    <Text
      preset="bodyStrong"
      numberOfLines={Math.floor((height - spacing.sm) / lineHeight)}
      allowFontScaling={false}
      style={[styles.title, { fontSize, lineHeight }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.sm, paddingLeft: PADDING } });
