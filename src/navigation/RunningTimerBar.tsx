import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Caption } from '../components/atoms/Caption';
import { ColorDot } from '../components/atoms/ColorDot';
import { Icon } from '../components/atoms/Icon';
import { Row } from '../components/atoms/Row';
import { Text } from '../components/atoms/Text';
import { Touchable } from '../components/atoms/Touchable';
import { formatTimerDigits } from '../domain/timer/timerProgress';
import type { TimerSession } from '../domain/timer/timerSession';
import { useSubjectLookup } from '../hooks/useSubjectLookup';
import { useTimerProgress } from '../hooks/useTimerProgress';
import { useLocale } from '../i18n/LocaleContext';
import { formatPhase } from '../i18n/timerLabels';
import { createThemedStyles, radii, spacing, ThemeContext } from '../theme';

interface RunningTimerBarProps {
  session: TimerSession;
  onPress(): void;
}

/** Shows the session above the tab bar on the other tabs. */
export function RunningTimerBar({ session, onPress }: RunningTimerBarProps) {
  const { t, formatLabel } = useLocale();
  const styles = useStyles();
  const getSubject = useSubjectLookup();
  const { phase, displayMs } = useTimerProgress(session);
  const subject = session.subjectId === null ? null : getSubject(session.subjectId);
  const isPaused = session.status === 'paused';
  const statusLabel = isPaused ? t('timer.paused') : formatPhase(t, session.pomodoro, phase);
  const digits = formatTimerDigits(displayMs);

  return (
    <Touchable
      aria-label={formatLabel([t('timer.openTimer'), statusLabel, digits])}
      onPress={onPress}
      style={styles.bar}
    >
      <ThemeContext value="navy">
        <Row>
          {subject && <ColorDot color={subject.color} />}
          <Row fill>
            {subject && (
              <Text preset="bodyStrong" numberOfLines={1}>
                {subject.name}
              </Text>
            )}
            <Caption numberOfLines={1} style={styles.status}>
              {statusLabel}
            </Caption>
          </Row>
          <Text
            preset="heading"
            color={isPaused ? 'textSecondary' : 'accentText'}
            style={styles.digits}
          >
            {digits}
          </Text>
          <Icon source={ChevronRight} color="textSecondary" size={18} />
        </Row>
      </ThemeContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.header,
  },
  status: { flexShrink: 0, maxWidth: '100%' },
  digits: { fontVariant: ['tabular-nums'] },
}));
