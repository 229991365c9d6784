import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { Caption } from '../../../../components/atoms/Caption';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../../../theme';

const COLUMNS = [
  { weekday: 1, plan: 'earlyPlan', icon: Check },
  { weekday: 2, plan: 'latePlan', icon: Check },
  { weekday: 3, plan: 'earlyPlan', icon: Check },
  { weekday: 4, plan: 'latePlan', icon: BellRing },
  { weekday: 5, plan: 'earlyPlan', icon: Repeat },
  { weekday: 6, plan: 'latePlan', icon: Repeat },
  { weekday: 0, plan: 'earlyPlan', icon: Repeat },
] as const;

/** A decorative timetable with two repeating plans. */
export function WeekIllustration() {
  const { formatWeekday } = useLocale();
  const styles = useStyles();

  return (
    <Row aria-hidden gap="xs" align="stretch" justify="center" style={styles.week}>
      {COLUMNS.map(({ weekday, plan, icon }) => (
        <Stack key={weekday} gap="xs" fill style={styles.column}>
          <Caption preset="badge" align="center" allowFontScaling={false}>
            {formatWeekday(weekday)}
          </Caption>
          <Stack align="center" justify="center" style={styles[plan]}>
            <Icon source={icon} color="onAccent" size={16} />
          </Stack>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  week: { marginBottom: spacing.md },
  column: {
    maxWidth: 44,
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  earlyPlan: { height: 38, borderRadius: radii.sm, backgroundColor: colors.accent },
  latePlan: {
    height: 30,
    marginTop: spacing.xxl,
    borderRadius: radii.sm,
    backgroundColor: colors.selected,
  },
}));
