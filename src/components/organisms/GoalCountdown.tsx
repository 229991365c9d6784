import Flag from 'lucide-react-native/icons/flag';
import { useToday } from '../../context/TodayContext';
import { countDaysBetween, type LocalDate } from '../../domain/dates/localDate';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, radii } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

export function GoalCountdown({ label, date }: { label: string; date: LocalDate }) {
  const { t, formatDate } = useLocale();
  const styles = useStyles();
  const dayCount = countDaysBetween(useToday(), date);
  const hasPassed = dayCount < 0;
  const status =
    dayCount > 0
      ? t('goals.daysLeft', { count: dayCount })
      : t(hasPassed ? 'goals.passed' : 'common.today');

  return (
    <Row gap="md">
      <Stack align="center" justify="center" style={[styles.icon, hasPassed && styles.passedIcon]}>
        <Icon source={Flag} color={hasPassed ? 'textSecondary' : 'onAccent'} size={18} />
      </Stack>
      <Stack fill>
        <Row wrap gap="none">
          <Text preset="bodyStrong">{`${label} · `}</Text>
          <Text preset="bodyStrong" color={hasPassed ? 'textSecondary' : 'accentText'}>
            {status}
          </Text>
        </Row>
        <Caption>{formatDate(date, 'weekdayMonthDayYear')}</Caption>
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  icon: { width: 40, height: 40, borderRadius: radii.md, backgroundColor: colors.accentSoft },
  passedIcon: { backgroundColor: colors.muted },
}));
