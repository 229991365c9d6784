import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { Icon } from '../../../../components/atoms/Icon';
import { ProgressRing } from '../../../../components/atoms/ProgressRing';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { isInRange } from '../../../../domain/dates/dateRange';
import type { MinutesGoal } from '../../../../domain/goals/goal';
import { listRecentResults } from '../../../../domain/goals/goalProgress';
import { useGoalContext } from '../../../../hooks/useGoalContext';
import { useRangeFormatter } from '../../../../hooks/useRangeFormatter';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { LIMITED_FONT_SCALE } from '../../../../theme';

const LAYOUTS = {
  dailyMinutes: { resultCount: 7, dateFormat: 'weekday' },
  weeklyMinutes: { resultCount: 4, dateFormat: 'monthDay' },
} as const;

/** A progress ring for each of the last days or weeks of `goal`; a dash marks one with no target. */
export function RecentResults({ goal }: { goal: MinutesGoal }) {
  const { t, formatDate, formatDuration, formatLabel } = useLocale();
  const formatRange = useRangeFormatter();
  const goalContext = useGoalContext();
  const getSubject = useSubjectLookup();
  const { resultCount, dateFormat } = LAYOUTS[goal.kind];
  const results = listRecentResults(goal, goalContext, resultCount);
  const color = goal.subjectId === null ? undefined : getSubject(goal.subjectId).color;

  return (
    <Row gap="none" align="flex-start">
      {results.map(({ range, doneMinutes, targetMinutes, ratio }) => {
        const isCurrent = isInRange(goalContext.today, range);
        return (
          <Stack key={range.startDate} fill gap="xs" align="center">
            <ProgressRing
              label={formatLabel([
                formatRange(range),
                formatDuration(doneMinutes),
                targetMinutes === 0 && t('goals.noTarget'),
              ])}
              progress={ratio}
              size={32}
              thickness={4}
              color={color}
            >
              {ratio >= 1 && <Icon source={Check} size={14} />}
              {targetMinutes === 0 && <Icon source={Minus} color="outline" size={14} />}
            </ProgressRing>
            <Text
              aria-hidden
              preset={isCurrent ? 'badge' : 'axis'}
              color={isCurrent ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {formatDate(range.startDate, dateFormat)}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}
