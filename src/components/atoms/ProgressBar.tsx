import { memo } from 'react';
import { Bar } from 'react-native-progress';
import { useReducedMotion, useTheme } from '../../theme';
import { WidthMeasurer } from './WidthMeasurer';
import { getProgressAccessibilityProps } from './progressAccessibility';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** A ratio; a value above 1 draws a full bar. */
  progress: number;
  color?: string;
}

export const ProgressBar = memo(function ProgressBarView({
  label,
  progress,
  color,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  // With `width={null}`, Bar centres its fill in the track until it has measured itself.
  return (
    <WidthMeasurer>
      {width => (
        <Bar
          progress={progress}
          animated={!isMotionReduced}
          useNativeDriver
          width={width}
          height={BAR_HEIGHT}
          borderWidth={0}
          borderRadius={BAR_HEIGHT / 2}
          color={color ?? colors.accent}
          unfilledColor={colors.muted}
          {...getProgressAccessibilityProps(label, progress)}
        />
      )}
    </WidthMeasurer>
  );
});
