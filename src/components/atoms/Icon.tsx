import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useTheme, type ColorRole } from '../../theme';

interface IconProps {
  source: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon; its control carries the accessibility label. */
export const Icon = memo(function IconView({
  source: Source,
  color = 'text',
  size = 20,
}: IconProps) {
  const { colors } = useTheme();
  return <Source aria-hidden color={colors[color]} size={size} />;
});
