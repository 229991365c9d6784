import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text, type TextProps } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import { PagedList } from '../../../../components/molecules/PagedList';
import { CountdownLink } from '../../../../components/organisms/CountdownLink';
import { PlanRow } from '../../../../components/organisms/PlanRow';
import { useToday } from '../../../../context/TodayContext';
import { sumBy } from '../../../../domain/collections/aggregate';
import { getWeekday, type LocalDate } from '../../../../domain/dates/localDate';
import { isWeekend } from '../../../../domain/dates/weekend';
import type { Countdown } from '../../../../domain/goals/countdowns';
import type { PlanStatus } from '../../../../domain/plans/planStatus';
import { useLocale } from '../../../../i18n/LocaleContext';
import {
  createThemedStyles,
  LIMITED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useContentWidth,
} from '../../../../theme';
import { QuickAddButton } from './QuickAddButton';

/** The content width at which a day's total fits between its plans and its add button. */
const INLINE_TOTAL_MIN_WIDTH = 375;

function DateButton({ date, total }: { date: LocalDate; total: string | null }) {
  const { t, formatDate, formatLabel } = useLocale();
  const navigation = useNavigation();
  const styles = useStyles();
  const isToday = date === useToday();
  const textProps: TextProps = {
    maxFontSizeMultiplier: LIMITED_FONT_SCALE,
    ...(isToday && { color: 'onSelected' }),
  };

  return (
    <Touchable
      aria-label={formatLabel([
        formatDate(date, 'long'),
        isToday && t('common.today'),
        total && t('plans.week.planned', { duration: total }),
      ])}
      onPress={() => navigation.navigate('DayReview', { date })}
      style={[styles.date, isWeekend(getWeekday(date)) && styles.weekend, isToday && styles.today]}
    >
      <Caption preset="axis" {...textProps}>
        {formatDate(date, 'weekday')}
      </Caption>
      <Text preset="heading" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
    </Touchable>
  );
}

interface WeekDayRowProps {
  date: LocalDate;
  statuses: readonly PlanStatus[];
  countdowns: readonly Countdown[];
}

export function WeekDayRow({ date, statuses, countdowns }: WeekDayRowProps) {
  const { formatDuration } = useLocale();
  const width = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const plannedMinutes = sumBy(statuses, ({ plan }) => plan.plannedMinutes);
  const total = plannedMinutes > 0 ? formatDuration(plannedMinutes) : null;
  // Only the first entry shares its line with the total and the add button.
  const [firstEntry, ...otherEntries] = [
    ...countdowns.map(countdown => <CountdownLink key={countdown.id} countdown={countdown} />),
    ...statuses.map(status => <PlanRow key={status.plan.id} status={status} isCompact />),
  ];

  return (
    <Row align="flex-start" style={styles.row}>
      <DateButton date={date} total={total} />
      <Stack fill style={styles.entries}>
        <Row align="flex-start">
          <Stack fill>{firstEntry}</Stack>
          <Row style={width / fontScale < INLINE_TOTAL_MIN_WIDTH && styles.stackedActions}>
            {total && (
              <Caption aria-hidden maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
                {total}
              </Caption>
            )}
            <QuickAddButton date={date} />
          </Row>
        </Row>
        <PagedList items={otherEntries} initialCount={3}>
          {visibleEntries => visibleEntries}
        </PagedList>
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingVertical: spacing.xs },
  entries: { gap: 2 },
  date: { width: MIN_TOUCH_SIZE, alignItems: 'center', borderRadius: radii.md },
  weekend: { backgroundColor: colors.muted },
  today: { backgroundColor: colors.selected },
  stackedActions: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 0 },
}));
