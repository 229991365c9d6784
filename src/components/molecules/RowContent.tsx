import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { ColorDot } from '../atoms/ColorDot';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { SplitRow } from '../atoms/SplitRow';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  dotColor?: string;
  isDestructive?: boolean;
}

/** The layout shared by list, switch and option rows; `children` is the trailing content. */
export function RowContent({
  label,
  description,
  icon,
  dotColor,
  isDestructive,
  value,
  children,
}: RowLabelProps & { value?: string; children?: ReactNode }) {
  const labels = (
    <Stack fill>
      <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
      {description ? <Caption>{description}</Caption> : null}
    </Stack>
  );

  return (
    <Row gap="md" style={styles.row}>
      {icon && <Icon source={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      {dotColor && <ColorDot color={dotColor} size={12} />}
      {value ? (
        <Stack fill>
          <SplitRow trailing={<Text preset="bodyStrong">{value}</Text>}>{labels}</SplitRow>
        </Stack>
      ) : (
        labels
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: spacing.sm },
});
