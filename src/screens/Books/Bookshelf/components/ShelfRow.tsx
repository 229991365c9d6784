import { View } from 'react-native';
import { Row } from '../../../../components/atoms/Row';
import { getCoverHeight } from '../../../../components/organisms/BookCover';
import type { BookProgress } from '../../../../domain/books/bookProgress';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import { ShelfBook } from './ShelfBook';

interface ShelfRowProps {
  progressList: readonly BookProgress[];
  coverWidth: number;
}

export function ShelfRow({ progressList, coverWidth }: ShelfRowProps) {
  const styles = useStyles();

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <View style={[styles.board, { top: getCoverHeight(coverWidth) }]} />
      {progressList.map(progress => (
        <ShelfBook key={progress.book.id} progress={progress} width={coverWidth} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { marginTop: spacing.lg, marginBottom: spacing.sm },
  board: {
    position: 'absolute',
    left: -spacing.sm,
    right: -spacing.sm,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
