import { StyleSheet, useWindowDimensions } from 'react-native';
import { LIMITED_FONT_SCALE, spacing, textPresets } from '../../../theme';
import { Text } from '../../atoms/Text';
import { fitTitle } from './titleLayout';

const PADDING = 6;
const { fontSize: BASE_FONT_SIZE, lineHeight: BASE_LINE_HEIGHT } = textPresets.bodyStrong;

/** The title on a placeholder cover, sized so that no line ends inside a word. */
export function CoverTitle({ title, width }: { title: string; width: number }) {
  const { fontScale } = useWindowDimensions();
  const maxFontSize = BASE_FONT_SIZE * Math.min(fontScale, LIMITED_FONT_SCALE);
  const { text, fontSize } = fitTitle(title, width - PADDING, maxFontSize);

  return (
    <Text
      preset="bodyStrong"
      numberOfLines={4}
      allowFontScaling={false}
      style={[
        styles.title,
        { fontSize, lineHeight: (fontSize * BASE_LINE_HEIGHT) / BASE_FONT_SIZE },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.sm, paddingLeft: PADDING } });
