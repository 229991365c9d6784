import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Chip } from '../../../../components/atoms/Chip';
import { Row } from '../../../../components/atoms/Row';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { DatePicker } from '../../../../components/organisms/DatePicker';
import { MonthPicker } from '../../../../components/organisms/MonthPicker';
import { Sheet } from '../../../../components/organisms/Sheet';
import { isCalendarKind } from '../../../../domain/analysis/period';
import { getEarlierDate, getLaterDate } from '../../../../domain/dates/dateOrder';
import { getYearRange, listUnitRanges } from '../../../../domain/dates/dateRange';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { getPlausibleRange } from '../../../../domain/records/recordSelection';
import { useLocale } from '../../../../i18n/LocaleContext';
import { MIN_TOUCH_SIZE } from '../../../../theme';
import type { PeriodControlProps } from '../hooks/useAnalysisScope';

const MODES = ['date', 'range'] as const;

/** Picks another period of the current kind; a week if that kind has only one period. */
function JumpPicker({
  scope: { period, historyRange, countedRange },
  onSelectPeriod,
}: PeriodControlProps) {
  const { formatDate } = useLocale();
  const kind = isCalendarKind(period.kind) ? period.kind : 'week';
  const handleChange = (date: LocalDate) => onSelectPeriod({ kind, date });
  const pickerProps = {
    minDate: historyRange.startDate,
    maxDate: historyRange.endDate,
    onChange: handleChange,
  };

  switch (kind) {
    case 'week':
      return (
        <DatePicker
          {...pickerProps}
          value={null}
          initialDate={countedRange.endDate}
          markedRange={period.kind === 'week' ? period.range : undefined}
        />
      );
    case 'month':
      return <MonthPicker {...pickerProps} value={period.range.startDate} />;
    case 'year':
      return (
        <Row wrap justify="center">
          {listUnitRanges(historyRange, getYearRange).map(({ startDate }) => (
            <Chip
              key={startDate}
              label={formatDate(startDate, 'year')}
              isSelected={startDate === period.range.startDate}
              onPress={() => handleChange(startDate)}
            />
          ))}
        </Row>
      );
  }
}

/** Picks a custom range with two taps, in either order. */
function RangePicker({
  scope: { period, countedRange, today },
  onSelectPeriod,
}: PeriodControlProps) {
  const { t, formatDate } = useLocale();
  const [firstDate, setFirstDate] = useState<LocalDate | null>(null);

  function handleChange(date: LocalDate) {
    if (firstDate === null) {
      setFirstDate(date);
    } else {
      onSelectPeriod({
        kind: 'custom',
        range: {
          startDate: getEarlierDate(date, firstDate),
          endDate: getLaterDate(date, firstDate),
        },
      });
    }
  }

  return (
    <>
      <Row style={styles.prompt}>
        <Caption fill aria-live="polite" align={firstDate ? undefined : 'center'}>
          {firstDate
            ? t('analysis.pickLastDay', { date: formatDate(firstDate, 'monthDayYear') })
            : t('analysis.pickFirstDay')}
        </Caption>
        {firstDate && (
          <Button
            variant="link"
            label={t('analysis.startOver')}
            onPress={() => setFirstDate(null)}
          />
        )}
      </Row>
      <DatePicker
        value={firstDate}
        initialDate={period.kind === 'custom' ? period.range.startDate : countedRange.endDate}
        markedRange={period.kind === 'custom' && !firstDate ? period.range : undefined}
        minDate={getPlausibleRange(today).startDate}
        maxDate={today}
        onChange={handleChange}
      />
    </>
  );
}

export function PeriodSheet({ onClose, ...props }: PeriodControlProps & { onClose(): void }) {
  const { t } = useLocale();
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    isCalendarKind(props.scope.period.kind) ? 'date' : 'range',
  );

  return (
    <Sheet title={t('analysis.choosePeriod')} onClose={onClose}>
      <SegmentedControl
        label={t('analysis.pickerMode')}
        options={MODES.map(value => ({ value, label: t(`analysis.pickerModes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'date' ? <JumpPicker {...props} /> : <RangePicker {...props} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ prompt: { minHeight: MIN_TOUCH_SIZE } });
