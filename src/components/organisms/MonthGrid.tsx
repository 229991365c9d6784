import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import {
  getMonthRange,
  getWeekRange,
  listDates,
  listUnitRanges,
} from '../../domain/dates/dateRange';
import {
  getMonth,
  listWeekdays,
  type LocalDate,
  type LocalMonth,
} from '../../domain/dates/localDate';
import { isWeekend } from '../../domain/dates/weekend';
import { useWeekStart } from '../../hooks/useWeekStart';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, LIMITED_FONT_SCALE, radii, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Row } from '../atoms/Row';

/** Horizontal distances in points: to take the gesture from a day, and to change the month. */
const SWIPE_START_DISTANCE = 12;
const SWIPE_END_DISTANCE = 48;

function useSwipeHandlers(onStep: MonthGridProps['onStep']) {
  // A responder holds the state of the current gesture, so it must outlive a render.
  const onStepRef = useRef(onStep);
  useEffect(() => {
    onStepRef.current = onStep;
  });
  const [responder] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > SWIPE_START_DISTANCE && Math.abs(dx) > Math.abs(dy),
      onPanResponderRelease: (_event, { dx }) => {
        if (Math.abs(dx) > SWIPE_END_DISTANCE) {
          onStepRef.current(dx < 0 ? 1 : -1);
        }
      },
    }),
  );
  return responder.panHandlers;
}

interface MonthGridProps {
  month: LocalMonth;
  renderDay(date: LocalDate): ReactNode;
  /** Called for a swipe to the previous (-1) or next (1) month. */
  onStep(offset: -1 | 1): void;
}

export function MonthGrid({ month, renderDay, onStep }: MonthGridProps) {
  const { formatWeekday } = useLocale();
  const weekStartsOn = useWeekStart();
  const styles = useStyles();
  const swipeHandlers = useSwipeHandlers(onStep);
  const weekdays = listWeekdays(weekStartsOn);
  const weeks = listUnitRanges(getMonthRange(month), date => getWeekRange(date, weekStartsOn));

  return (
    <View {...swipeHandlers}>
      <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
        {weekdays.map(weekday => (
          <View key={weekday} style={[styles.column, isWeekend(weekday) && styles.weekendColumn]} />
        ))}
      </Row>
      <Row gap="none" aria-hidden style={styles.header}>
        {weekdays.map(weekday => (
          <Caption
            key={weekday}
            preset={isWeekend(weekday) ? 'captionStrong' : 'caption'}
            align="center"
            fill
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {formatWeekday(weekday)}
          </Caption>
        ))}
      </Row>
      {weeks.map(week => (
        <Row key={week.startDate} gap="none" align="stretch">
          {listDates(week).map(date => (
            <View key={date} style={styles.cell}>
              {getMonth(date) === month && renderDay(date)}
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { flex: 1, marginHorizontal: 1, borderRadius: radii.md },
  weekendColumn: { backgroundColor: colors.muted },
  header: { paddingVertical: spacing.sm },
  cell: { flex: 1, paddingVertical: 1 },
}));
