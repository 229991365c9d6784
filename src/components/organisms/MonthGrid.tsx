import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import {
  listWeekdays,
  type LocalDate,
  type LocalMonth,
  type Weekday,
} from '../../domain/dates/localDate';
import { useFormatters } from '../../i18n/formatters';
import { LIMITED_FONT_SCALE, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Row } from '../atoms/Row';

type DayRenderer = (date: LocalDate) => ReactNode;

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

interface MonthGridProps {
  month: LocalMonth;
  weekStartsOn: Weekday;
  renderDay: DayRenderer;
}

export function MonthGrid({ month, weekStartsOn, renderDay }: MonthGridProps) {
  const { formatWeekday } = useFormatters();

  return (
    <View>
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
