import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Caption } from '../../../../../components/atoms/Caption';
import { Icon } from '../../../../../components/atoms/Icon';
import { Text } from '../../../../../components/atoms/Text';
import { Touchable } from '../../../../../components/atoms/Touchable';
import { hasPassed, type PaperAttempt } from '../../../../../domain/scores/pastPapers';
import type { Test } from '../../../../../domain/scores/score';
import { useLocale } from '../../../../../i18n/LocaleContext';
import {
  formatDifference,
  formatScore,
  useScoreFormatters,
} from '../../../../../i18n/scoreFormatters';
import { createThemedStyles, radii } from '../../../../../theme';

interface CellProps {
  size: { width: number; height: number };
}

/**
 * A total, with a check mark if it reaches the pass mark and otherwise the missing points. An
 * incomplete total shows its max score instead of the missing points.
 */
export function AttemptCell({ attempt, size }: CellProps & { attempt: PaperAttempt }) {
  const { t, formatDate, formatLabel } = useLocale();
  const { listTestDetails } = useScoreFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const { test, isIncomplete, passMark, passMargin } = attempt;
  const isPassed = hasPassed(attempt);
  const label = formatLabel([
    test.name,
    ...listTestDetails(test),
    test.total ? `${t('scores.total')} ${formatScore(test.total)}` : t('scores.noScore'),
    passMark !== null && t('scores.papers.passMark', { passMark }),
    passMargin !== null &&
      (isPassed ? t('scores.papers.passed') : t('scores.papers.shortfall', { count: -passMargin })),
  ]);

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('TestEditor', { testId: test.id })}
      style={[styles.cell, isPassed ? styles.passedCell : styles.filledCell, size]}
    >
      {test.total ? (
        <Text preset="bodyStrong" color={isPassed ? 'success' : 'text'}>
          {test.total.score}
        </Text>
      ) : (
        <Caption>{formatDate(test.date, 'monthDayShort')}</Caption>
      )}
      {test.total && isIncomplete && !isPassed && (
        <Caption preset="axis">{`/${test.total.maxScore}`}</Caption>
      )}
      {passMargin !== null &&
        (isPassed ? (
          <Icon source={Check} color="success" size={14} />
        ) : (
          <Caption preset="axis">{formatDifference(passMargin)}</Caption>
        ))}
    </Touchable>
  );
}

interface EmptyCellProps extends CellProps {
  pastPaper: Pick<Test, 'name' | 'examYear'>;
  attemptNumber: number;
}

/** Opens the editor on the next attempt at `pastPaper`. */
export function EmptyCell({ pastPaper, attemptNumber, size }: EmptyCellProps) {
  const { t, formatLabel } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const label = formatLabel([
    t('scores.papers.addAttempt', { attemptNumber }),
    pastPaper.name,
    pastPaper.examYear !== null && t('scores.examYearValue', { year: pastPaper.examYear }),
  ]);

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('TestEditor', { pastPaper })}
      style={[styles.cell, styles.emptyCell, size]}
    >
      <Icon source={Plus} color="textSecondary" size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 2,
    borderRadius: radii.md,
  },
  filledCell: { backgroundColor: colors.muted },
  passedCell: { backgroundColor: colors.successSurface },
  emptyCell: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
