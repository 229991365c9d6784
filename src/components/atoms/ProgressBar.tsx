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
  return (
    <View
      style={[styles.track, { backgroundColor: colors.muted }]}
      {...getProgressAccessibilityProps(label, progress)}
    >
      {/* A partly filled Bar has a square end, and a wrong length until it has measured its width. */}
      <View style={{ width: `${Math.min(progress, 1) * 100}%` }}>
        <Bar
          progress={1}
          animated={false}
          width={null}
          height={BAR_HEIGHT}
          borderWidth={0}
          borderRadius={BAR_HEIGHT / 2}
          color={color ?? colors.accent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ track: { overflow: 'hidden', borderRadius: BAR_HEIGHT / 2 } });
