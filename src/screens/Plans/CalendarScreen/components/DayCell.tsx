import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatCompactDuration } from '../../../../i18n/formatters';
import {
  createThemedStyles,
  getHeatColor,
  LIMITED_FONT_SCALE,
  radii,
  spacing,
  useTheme,
} from '../../../../theme';

const MAX_DOT_COUNT = 3;

interface DayCellProps {
  date: LocalDate;
  isToday: boolean;
  studiedMinutes: number;
  /** The subject colour of each plan. */
  planColors: readonly string[];
  countdownLabels: readonly string[];
  onPress(): void;
}

export function DayCell({
  date,
  isToday,
  studiedMinutes,
  planColors,
  countdownLabels,
  onPress,
}: DayCellProps) {
  const { t, formatDate, formatDuration, formatLabel } = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const heatColor = getHeatColor(studiedMinutes);
  const label = formatLabel([
    formatDate(date, 'long'),
    isToday && t('common.today'),
    ...countdownLabels,
    studiedMinutes > 0 && t('plans.calendar.studied', { duration: formatDuration(studiedMinutes) }),
    planColors.length > 0 && t('plans.calendar.planCount', { count: planColors.length }),
  ]);

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.cell, heatColor && { backgroundColor: colors[heatColor] }]}
    >
      {isToday && <View style={styles.todayOutline} />}
      <Row gap="none">
        <Text preset="bodyStrong" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {formatDate(date, 'day')}
        </Text>
        {countdownLabels.length > 0 && <Icon source={Flag} size={12} />}
      </Row>
      {studiedMinutes > 0 && (
        <Text
          preset="axis"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {formatCompactDuration(studiedMinutes)}
        </Text>
      )}
      <Row gap="none" style={styles.dots}>
        {planColors.slice(0, MAX_DOT_COUNT).map((color, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: color }]} />
        ))}
        {planColors.length > MAX_DOT_COUNT && <Icon source={Plus} size={9} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    minHeight: 60,
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-start',
    marginHorizontal: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  // An overlay, because a border would narrow the content of one cell.
  todayOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.selected,
    borderRadius: radii.md,
  },
  dots: { height: 14 },
  dot: { width: 8, height: 8, borderWidth: 1, borderColor: colors.card, borderRadius: radii.pill },
}));
