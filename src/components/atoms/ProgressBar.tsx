import { View } from 'react-native';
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
    <View {...getProgressAccessibilityProps(label, progress)}>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={color ?? colors.accent}
        unfilledColor={colors.muted}
      />
    </View>
  );
}
