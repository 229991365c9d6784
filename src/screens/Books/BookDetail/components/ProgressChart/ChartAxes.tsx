import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../../../components/atoms/Caption';
import type { TextProps } from '../../../../../components/atoms/Text';
import { useToday } from '../../../../../context/TodayContext';
import { addMonths } from '../../../../../domain/dates/localDate';
import { useLocale } from '../../../../../i18n/LocaleContext';
import { LIMITED_FONT_SCALE } from '../../../../../theme';
import { PLOT_HEIGHT, PLOT_TOP, type ChartLayout } from './chartLayout';

const TODAY_LABEL_WIDTH = 48;
/** The distance from either end of the axis within which "Today" would overlap a date label. */
const TODAY_LABEL_MARGINS = { monthDay: 84, monthDayYear: 136 };

function AxisLabel({ style, ...props }: TextProps) {
  return (
    <Caption
      preset="axis"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={[styles.label, style]}
      {...props}
    />
  );
}

export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { range, maxUnits, sectionCount, width, yAxisWidth } = layout;
  const dateFormat = range.endDate < addMonths(range.startDate, 12) ? 'monthDay' : 'monthDayYear';
  const todayX = layout.getX(today);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {Array.from({ length: sectionCount + 1 }, (_, index) => (
        <AxisLabel
          key={index}
          style={[styles.unitsLabel, { top: PLOT_HEIGHT * (1 - index / sectionCount) }]}
        >
          {(maxUnits * index) / sectionCount}
        </AxisLabel>
      ))}
      <AxisLabel style={[styles.dateLabel, { left: yAxisWidth }]}>
        {formatDate(range.startDate, dateFormat)}
      </AxisLabel>
      {Math.min(todayX - yAxisWidth, width - todayX) >= TODAY_LABEL_MARGINS[dateFormat] && (
        <AxisLabel style={[styles.dateLabel, styles.todayLabel, { left: todayX }]}>
          {t('common.today')}
        </AxisLabel>
      )}
      <AxisLabel style={[styles.dateLabel, styles.endLabel]}>
        {range.endDate === today ? t('common.today') : formatDate(range.endDate, dateFormat)}
      </AxisLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  unitsLabel: { lineHeight: 2 * PLOT_TOP },
  dateLabel: { bottom: 0 },
  todayLabel: { width: TODAY_LABEL_WIDTH, marginLeft: -TODAY_LABEL_WIDTH / 2, textAlign: 'center' },
  endLabel: { right: 0 },
});
