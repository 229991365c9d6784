import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { textPresets } from '../../theme';
import { Text, type TextProps } from './Text';

/** Captures runs of CJK ideographs, which `split` returns at the odd indexes. */
const IDEOGRAPHS = /([\u4E00-\u9FFF]+)/;

/** A headline duration. Japanese units are smaller, because they are twice as wide as digits. */
export function DurationFigure({ minutes, ...props }: TextProps & { minutes: number }) {
  const { formatDuration } = useLocale();

  return (
    <Text preset="figure" {...props}>
      {formatDuration(minutes)
        .split(IDEOGRAPHS)
        .map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} preset="figure" style={styles.unit}>
              {part}
            </Text>
          ),
        )}
    </Text>
  );
}

const styles = StyleSheet.create({ unit: { fontSize: textPresets.heading.fontSize } });
