import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlanStatus } from '../../domain/plans/planStatus';
import type { Subject } from '../../domain/subjects/subject';
import { formatDetails, useFormatters } from '../../i18n/formatters';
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
  subject: Subject;
  onToggle(): void;
  onPress(): void;
  /** Shows the button that starts the timer. */
  onStart?(): void;
  /** Further actions, under the title. */
  children?: ReactNode;
}

export function PlanRow({ status, subject, onToggle, onPress, onStart, children }: PlanRowProps) {
  const { t } = useTranslation();
  const { formatDuration, formatLabel } = useFormatters();
  const { plan, linkedMinutes, isDone } = status;
  const { title } = plan;
  const planned = formatDuration(plan.plannedMinutes);
  const details = [
    subject.name,
    plan.startTime,
    linkedMinutes > 0
      ? t('plans.progress', { actual: formatDuration(linkedMinutes), planned })
      : planned,
  ];
  const label = formatLabel([title, ...details, plan.seriesId && t('plans.repeats')]);

  return (
    <View>
      <Row gap="none">
        <Touchable
          role="checkbox"
          aria-label={title}
          aria-checked={isDone}
          onPress={onToggle}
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
        <Touchable aria-label={label} onPress={onPress} style={styles.content}>
          <Text preset="bodyStrong" color={isDone ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          <Row gap="xs">
            {plan.seriesId !== null && <Icon source={Repeat} color="textSecondary" size={13} />}
            <Caption>{formatDetails(details)}</Caption>
          </Row>
        </Touchable>
        {onStart && (
          <IconButton
            icon={Play}
            variant="soft"
            label={t('plans.startTimer', { title })}
            onPress={onStart}
          />
        )}
      </Row>
      {children ? <Row style={styles.actions}>{children}</Row> : null}
    </View>
  );
}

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
  actions: { marginLeft: (CHECKBOX_SIZE + MIN_TOUCH_SIZE) / 2, marginBottom: spacing.xs },
});
