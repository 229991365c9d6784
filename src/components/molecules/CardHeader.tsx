import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Icon } from '../atoms/Icon';
import { SplitRow } from '../atoms/SplitRow';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface CardHeaderProps {
  title: string;
  detail?: string;
  /** Makes `detail` a button with a chevron; `label` is its accessibility label. */
  link?: { label: string; onPress(): void };
  /** Replaces `detail` with other content, such as a badge. */
  children?: ReactNode;
}

export function CardHeader({ title, detail, link, children }: CardHeaderProps) {
  const detailText = detail ? <Caption>{detail}</Caption> : null;

  const detailContent = link ? (
    <Touchable aria-label={link.label} onPress={link.onPress} style={styles.link}>
      {detailText}
      <Icon source={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  ) : (
    detailText
  );

  return (
    <SplitRow trailing={children ?? detailContent}>
      <Text role="heading" preset="heading" fill>
        {title}
      </Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    // The negative margin keeps the touch target from increasing the header's height.
    marginVertical: -spacing.md,
  },
});
