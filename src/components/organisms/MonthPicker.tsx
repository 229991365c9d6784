import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getYearRange, isInRange, type DateRange } from '../../domain/dates/dateRange';
import { addMonths, getMonth, type LocalDate } from '../../domain/dates/localDate';
import { useLocale } from '../../i18n/LocaleContext';
import { spacing } from '../../theme';
import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { PeriodStepper } from '../molecules/PeriodStepper';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  /** Any date of the selected month. */
  value: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  /** Receives the first date of the month. */
  onChange(date: LocalDate): void;
}

export function MonthPicker({ value, minDate, maxDate, onChange }: MonthPickerProps) {
  const { t, formatDate } = useLocale();
  const [visibleDate, setVisibleDate] = useState(value);
  const { startDate, endDate } = getYearRange(visibleDate);
  const selectableRange: DateRange = { startDate: `${getMonth(minDate)}-01`, endDate: maxDate };
  const monthStartDates = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(startDate, index),
  );

  return (
    <Stack gap="sm">
      <PeriodStepper
        title={formatDate(startDate, 'year')}
        previousLabel={t('analysis.previous.year')}
        nextLabel={t('analysis.next.year')}
        hasPrevious={startDate > minDate}
        hasNext={endDate < maxDate}
        onStep={offset => setVisibleDate(addMonths(startDate, offset * MONTHS_PER_YEAR))}
      />
      <Row wrap gap="none">
        {monthStartDates.map(date => (
          <Chip
            key={date}
            label={formatDate(date, 'month')}
            aria-label={formatDate(date, 'monthYear')}
            isSelected={getMonth(date) === getMonth(value)}
            disabled={!isInRange(date, selectableRange)}
            onPress={() => onChange(date)}
            style={styles.month}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  month: { width: '33.3%', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
