import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { PanResponder, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { listWeekdays, type LocalDate, type LocalMonth } from '../../domain/dates/localDate';
import { useWeekStart } from '../../hooks/useWeekStart';
import { useLocale } from '../../i18n/LocaleContext';
import { LIMITED_FONT_SCALE, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Row } from '../atoms/Row';

type DayRenderer = (date: LocalDate) => ReactNode;

/** Horizontal distances in points: to take the gesture from a day, and to change the month. */
const SWIPE_START_DISTANCE = 12;
const SWIPE_END_DISTANCE = 48;

// Calendar captures its theme at mount, so the theme holds no colour that can change.
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
  'stylesheet.calendar.main': { container: { paddingTop: spacing.sm } },
};

// Calendar compares `dayComponent` by identity and memoises each day; a context bypasses both.
const DayRendererContext = createContext<DayRenderer>(() => null);

function Day({ date }: { date?: DateData }) {
  const renderDay = useContext(DayRendererContext);
  return date ? renderDay(date.dateString) : null;
}

function EmptyHeader() {
  return null;
}

/** Calendar's `enableSwipeMonths` has no effect with a custom header, and also claims vertical drags. */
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
  renderDay: DayRenderer;
  /** Called for a swipe to the previous (-1) or next (1) month. */
  onStep(offset: -1 | 1): void;
}

export function MonthGrid({ month, renderDay, onStep }: MonthGridProps) {
  const { formatWeekday } = useLocale();
  const weekStartsOn = useWeekStart();
  const swipeHandlers = useSwipeHandlers(onStep);

  return (
    <View {...swipeHandlers}>
      <Row gap="none" aria-hidden>
        {listWeekdays(weekStartsOn).map(weekday => (
          <Caption key={weekday} align="center" fill maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {formatWeekday(weekday)}
          </Caption>
        ))}
      </Row>
      <DayRendererContext value={renderDay}>
        <Calendar
          // Calendar reads `current` only at mount.
          key={month}
          current={`${month}-01`}
          firstDay={weekStartsOn}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={EmptyHeader}
          dayComponent={Day}
        />
      </DayRendererContext>
    </View>
  );
}
