import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { Tone } from '../../../../components/atoms/tones';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { useAppData } from '../../../../context/StoreContext';
import type { TestType } from '../../../../domain/scores/score';
import type { ScoredTest } from '../../../../domain/scores/testHistory';
import { listSubjectTrends, type TrendSummary } from '../../../../domain/scores/trend';
import type { Subject } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDifference, formatScorePercentage } from '../../../../i18n/scoreFormatters';
import { spacing } from '../../../../theme';

interface SubjectCardsProps {
  tests: readonly ScoredTest[];
  testType: TestType | null;
}

export function SubjectCards({ tests, testType }: SubjectCardsProps) {
  const navigation = useNavigation();
  const subjects = useAppData(data => data.subjects);

  return (
    <ChipGroup isScrollable>
      {listSubjectTrends(tests, subjects).map(({ subject, summary }) => (
        <SubjectCard
          key={subject.id}
          subject={subject}
          summary={summary}
          onPress={() => navigation.navigate('SubjectTrend', { subjectId: subject.id, testType })}
        />
      ))}
    </ChipGroup>
  );
}

function getChangeTone(change: number | null): Tone {
  if (change === null || change === 0) {
    return 'neutral';
  }
  return change > 0 ? 'success' : 'warning';
}

interface SubjectCardProps {
  subject: Subject;
  summary: TrendSummary;
  onPress(): void;
}

function SubjectCard({ subject, summary, onPress }: SubjectCardProps) {
  const { t } = useLocale();
  const { latestResult, percentageChange } = summary;
  const percentage = formatScorePercentage(latestResult);
  const change =
    percentageChange === null
      ? t('scores.subjectCard.firstResult')
      : t('scores.subjectCard.change', { difference: formatDifference(percentageChange) });

  return (
    <Touchable
      aria-label={t('scores.subjectCard.label', { subject: subject.name, percentage, change })}
      onPress={onPress}
    >
      <Card gap="xs" style={styles.card}>
        <Row>
          <ColorDot color={subject.color} />
          <Text preset="bodyStrong" numberOfLines={1} style={styles.name}>
            {subject.name}
          </Text>
          <Icon source={ChevronRight} color="textSecondary" size={16} />
        </Row>
        <Text preset="title">{percentage}</Text>
        <Row>
          <Badge label={change} tone={getChangeTone(percentageChange)} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: 128, maxWidth: 200, padding: spacing.md },
  name: { flexGrow: 1 },
});
