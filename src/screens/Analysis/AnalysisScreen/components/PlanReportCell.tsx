import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { TONES, type Tone } from '../../../../components/atoms/tones';
import type { LocalDate } from '../../../../domain/dates/localDate';
import type { DayComparison } from '../../../../domain/plans/planComparison';
import type { Subject } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatCompactDuration } from '../../../../i18n/formatters';
import { LIMITED_FONT_SCALE, radii, spacing, useTheme } from '../../../../theme';

const TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
};

/** A shortfall is a warning only after its date has ended. */
function getTone({ date, plannedMinutes, actualMinutes }: DayComparison, today: LocalDate): Tone {
  if (actualMinutes < plannedMinutes) {
    return date < today ? 'warning' : 'neutral';
  }
  return plannedMinutes > 0 ? 'success' : 'neutral';
}

function formatCellValue(minutes: number): string {
  return minutes > 0 ? formatCompactDuration(minutes) : '–';
}

interface PlanReportCellProps {
  subject: Subject;
  day: DayComparison;
  today: LocalDate;
}

export function PlanReportCell({ subject, day, today }: PlanReportCellProps) {
  const { t, formatDate, formatDuration } = useLocale();
  const { colors } = useTheme();
  const { background, foreground } = TONES[getTone(day, today)];

  return (
    <Stack
      fill
      align="center"
      accessible
      role="group"
      aria-label={t('plans.report.cell', {
        subject: subject.name,
        weekday: formatDate(day.date, 'weekdayLong'),
        actual: formatDuration(day.actualMinutes),
        planned: formatDuration(day.plannedMinutes),
      })}
      style={[styles.cell, { backgroundColor: colors[background] }]}
    >
      <Text preset="axis" color={foreground} {...TEXT_PROPS}>
        {formatDate(day.date, 'weekday')}
      </Text>
      <Text preset="badge" {...TEXT_PROPS}>
        {formatCellValue(day.actualMinutes)}
      </Text>
      <Caption preset="axis" {...TEXT_PROPS}>
        {formatCellValue(day.plannedMinutes)}
      </Caption>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { marginHorizontal: 1, paddingVertical: spacing.xs, borderRadius: radii.sm },
});
