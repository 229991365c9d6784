import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { useToast } from '../../context/ToastContext';
import { useToday } from '../../context/TodayContext';
import type { PlanStatus } from '../../domain/plans/planStatus';
import { usePlanTitle } from '../../hooks/usePlanTitle';
import { useStartTimer } from '../../hooks/useStartTimer';
import { useSubjectLookup } from '../../hooks/useSubjectLookup';
import { useLocale } from '../../i18n/LocaleContext';
import { updatePlan } from '../../stores/planActions';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

const CHECKBOX_SIZE = 24;

interface PlanRowProps {
  status: PlanStatus;
  /** For a narrow column: omits the subject's name, the linked minutes and the timer button. */
  isCompact?: boolean;
  /** Further actions, under the title. */
  children?: ReactNode;
}

/** Compares `status` by value, because statuses and occurrences are derived anew on each read. */
function arePropsEqual(previous: PlanRowProps, next: PlanRowProps): boolean {
  const flattenProps = ({ status: { plan, ...status }, ...props }: PlanRowProps) => ({
    ...plan,
    ...status,
    ...props,
  });
  return shallow(flattenProps(previous), flattenProps(next));
}

export const PlanRow = memo(function PlanRowContent({ status, isCompact, children }: PlanRowProps) {
  const { t, formatDuration, formatLabel, formatTime } = useLocale();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const store = useAppStore();
  const today = useToday();
  const showToast = useToast();
  const startTimer = useStartTimer();
  const { plan, linkedMinutes, isDone } = status;
  const { id: planId, subjectId, bookId, date } = plan;
  const subject = useSubjectLookup()(subjectId);
  const title = usePlanTitle()(plan);

  const planned = formatDuration(plan.plannedMinutes);
  const startTime = plan.startTime && formatTime(plan.startTime);
  const subjectName = title !== subject.name && subject.name;
  const progress =
    linkedMinutes > 0
      ? t('plans.progress', { actual: formatDuration(linkedMinutes), planned })
      : planned;
  const label = formatLabel([
    title,
    subjectName,
    startTime,
    progress,
    plan.seriesId && t('plans.repeats'),
  ]);

  function handleToggle() {
    if (linkedMinutes >= plan.plannedMinutes) {
      showToast({ message: t('plans.doneByRecords'), isFailure: true });
    } else {
      haptics.playImpact();
      updatePlan(store, plan, { done: !plan.done });
    }
  }

  return (
    <View>
      <Row gap="none">
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={isDone}
          onPress={handleToggle}
          style={styles.checkboxTarget}
        >
          <Stack
            align="center"
            justify="center"
            style={[
              styles.checkbox,
              { borderColor: subject.color },
              isDone && { backgroundColor: subject.color },
            ]}
          >
            {isDone && <Icon source={Check} color="card" size={16} />}
          </Stack>
        </Touchable>
        <Touchable
          aria-label={label}
          onPress={() => navigation.navigate('PlanEditor', { date, planId })}
          style={[styles.content, isCompact && styles.compactContent]}
        >
          <Text preset="bodyStrong" color={isDone ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          <Row gap="xs">
            {plan.seriesId !== null && <Icon source={Repeat} color="textSecondary" size={13} />}
            {/* Each detail is a separate text, so that it wraps whole. */}
            <Row fill wrap gap="xs" style={styles.details}>
              {!isCompact && subjectName ? (
                <Caption numberOfLines={1}>{subjectName}&nbsp;·</Caption>
              ) : null}
              {startTime ? <Caption>{startTime}&nbsp;·</Caption> : null}
              <Caption>{isCompact ? planned : progress}</Caption>
            </Row>
          </Row>
        </Touchable>
        {date === today && !isDone && !isCompact && (
          <IconButton
            icon={Play}
            variant="soft"
            label={t('plans.startTimer', { title })}
            onPress={() => startTimer({ subjectId, bookId, planId })}
          />
        )}
      </Row>
      {children ? <Row style={styles.actions}>{children}</Row> : null}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  // The negative margin aligns the circle, not its touch target, with the card's content.
  checkboxTarget: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    marginLeft: (CHECKBOX_SIZE - MIN_TOUCH_SIZE) / 2,
  },
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  content: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  compactContent: { paddingVertical: spacing.xs, paddingRight: 0 },
  details: { rowGap: 0 },
  actions: { marginLeft: (CHECKBOX_SIZE + MIN_TOUCH_SIZE) / 2, marginBottom: spacing.xs },
});
