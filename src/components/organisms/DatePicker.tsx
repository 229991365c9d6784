import { useState } from 'react';
import { useToday } from '../../context/TodayContext';
import { isInRange, type DateRange } from '../../domain/dates/dateRange';
import { addMonths, getMonth, type LocalDate } from '../../domain/dates/localDate';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, LIMITED_FONT_SCALE, radii } from '../../theme';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { PeriodStepper } from '../molecules/PeriodStepper';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';

export interface DatePickerProps {
  value: LocalDate | null;
  /** The date whose month opens while there is no `value`. Defaults to today. */
  initialDate?: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Tints these dates. */
  markedRange?: DateRange;
  onChange(date: LocalDate): void;
}

export function DatePicker({
  value,
  initialDate,
  minDate = '1970-01-01',
  maxDate = '9999-12-31',
  markedRange,
  onChange,
}: DatePickerProps) {
  const { t, formatDate } = useLocale();
  const styles = useStyles();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(value ?? initialDate ?? today);
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const month = getMonth(visibleDate);
  const hasPrevious = month > getMonth(minDate);
  const hasNext = month < getMonth(maxDate);

  function stepMonth(offset: -1 | 1) {
    if (offset === -1 ? hasPrevious : hasNext) {
      setVisibleDate(addMonths(visibleDate, offset));
    }
  }

  const renderDay = (date: LocalDate) => (
    <Touchable
      role="radio"
      aria-label={formatDate(date, 'long')}
      aria-checked={date === value}
      disabled={date < minDate || date > maxDate}
      onPress={() => onChange(date)}
      style={[
        styles.day,
        markedRange && isInRange(date, markedRange) && styles.markedDay,
        date === today && styles.today,
        date === value && styles.selectedDay,
      ]}
    >
      <Text
        preset="bodyStrong"
        color={date === value ? 'onSelected' : 'text'}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </Text>
    </Touchable>
  );

  if (isPickingMonth) {
    return (
      <Stack style={styles.container}>
        <MonthPicker
          value={visibleDate}
          minDate={minDate}
          maxDate={maxDate}
          onChange={date => {
            setVisibleDate(date);
            setIsPickingMonth(false);
          }}
        />
      </Stack>
    );
  }
  return (
    <Stack gap="sm" style={styles.container}>
      <PeriodStepper
        title={formatDate(visibleDate, 'monthYear')}
        titleAction={{ label: t('analysis.chooseMonth'), onPress: () => setIsPickingMonth(true) }}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        hasPrevious={hasPrevious}
        hasNext={hasNext}
        onStep={stepMonth}
      />
      <MonthGrid month={month} renderDay={renderDay} onStep={stepMonth} />
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Fits six weeks, so that the month buttons keep their position from month to month.
  container: { minHeight: 354 },
  day: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: 1, borderRadius: radii.md },
  today: { borderWidth: 1.5, borderColor: colors.selected },
  markedDay: { backgroundColor: colors.heatLow },
  selectedDay: { backgroundColor: colors.selected },
}));
