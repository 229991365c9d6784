import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { clampNumber } from '../../domain/input/numberInput';
import { useTheme } from '../../theme';
import { Stack } from './Stack';
import { getProgressAccessibilityProps } from './progressAccessibility';

interface ProgressRingProps {
  /** The accessibility label. */
  label: string;
  /** A ratio from 0 to 1. */
  progress: number;
  size: number;
  thickness: number;
  color?: string;
  /** Centred in the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  progress,
  size,
  thickness,
  color,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();

  return (
    <View style={{ width: size, height: size }}>
      <View {...getProgressAccessibilityProps(label, progress)}>
        <Circle
          progress={clampNumber(progress, 0, 1)}
          animated={false}
          size={size}
          thickness={thickness}
          borderWidth={0}
          // A round cap draws a dot even at 0.
          strokeCap={progress > 0 ? 'round' : 'butt'}
          fill="none"
          color={color ?? colors.accent}
          unfilledColor={colors.muted}
        />
      </View>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        {children}
      </Stack>
    </View>
  );
}
