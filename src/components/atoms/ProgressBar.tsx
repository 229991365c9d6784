import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useTheme } from '../../theme';
import { getProgressAccessibilityProps } from './progressAccessibility';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** A ratio; a value above 1 draws a full bar. */
  progress: number;
  color?: string;
}

export function ProgressBar({ label, progress, color }: ProgressBarProps) {
  const { colors } = useTheme();
  const fillColor = color ?? colors.accent;

  return (
    <View style={styles.track} {...getProgressAccessibilityProps(label, progress)}>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={fillColor}
        unfilledColor={colors.muted}
      />
      {progress > 0 && (
        <View
          style={[styles.roundCap, { left: `${progress * 100}%`, backgroundColor: fillColor }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: BAR_HEIGHT / 2 },
  // Bar's fill has a square end.
  roundCap: {
    position: 'absolute',
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    marginLeft: -BAR_HEIGHT / 2,
    borderRadius: BAR_HEIGHT / 2,
  },
});
