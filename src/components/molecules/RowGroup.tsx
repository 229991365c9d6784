import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Card } from '../atoms/Card';
import { Stack } from '../atoms/Stack';
import { DividedList } from './DividedList';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of divided rows. */
export function RowGroup({ title, footnote, children }: RowGroupProps) {
  return (
    <Stack gap="sm">
      {title ? (
        <Caption role="heading" preset="captionStrong" style={styles.title}>
          {title}
        </Caption>
      ) : null}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
      {footnote ? <Caption style={styles.footnote}>{footnote}</Caption> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  card: { paddingVertical: spacing.xs },
  footnote: { marginHorizontal: spacing.xs },
});
