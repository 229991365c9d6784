import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import { PagedList } from '../../../../components/molecules/PagedList';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { GoalCountdown } from '../../../../components/organisms/GoalCountdown';
import type { Goal } from '../../../../domain/goals/goal';
import { useGoalFormatter } from '../../../../hooks/useGoalFormatter';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';

/** Opens the editor of `goal`. Its text is its accessibility label. */
function GoalRow({ goal }: { goal: Goal }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const formatGoal = useGoalFormatter();

  return (
    <Touchable
      accessibilityHint={t('goals.editTitle')}
      onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
      style={styles.target}
    >
      <Row>
        {goal.kind === 'dated' && goal.active ? (
          <Stack fill>
            <GoalCountdown label={goal.label} date={goal.targetDate} />
          </Stack>
        ) : (
          <Row fill gap="md">
            <Icon source={Pause} color="textSecondary" />
            <Text>{formatGoal(goal)}</Text>
          </Row>
        )}
        <Icon source={ChevronRight} color="textSecondary" size={18} />
      </Row>
    </Touchable>
  );
}

interface GoalGroupProps {
  title: string;
  footnote?: string;
  goals: readonly Goal[];
}

/** Renders nothing if `goals` is empty. */
export function GoalGroup({ goals, ...groupProps }: GoalGroupProps) {
  return (
    goals.length > 0 && (
      <PagedList items={goals}>
        {visibleGoals => (
          <RowGroup {...groupProps}>
            {visibleGoals.map(goal => (
              <GoalRow key={goal.id} goal={goal} />
            ))}
          </RowGroup>
        )}
      </PagedList>
    )
  );
}

const styles = StyleSheet.create({ target: { paddingVertical: spacing.md } });
