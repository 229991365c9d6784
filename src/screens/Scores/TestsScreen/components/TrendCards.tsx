import { useNavigation } from '@react-navigation/native';
import Sigma from 'lucide-react-native/icons/sigma';
import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Card } from '../../../../components/atoms/Card';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import type { Tone } from '../../../../components/atoms/tones';
import { useAppData } from '../../../../context/StoreContext';
import type { TestType } from '../../../../domain/scores/score';
import type { TestSheet } from '../../../../domain/scores/testHistory';
import { listTrends, type Trend } from '../../../../domain/scores/trend';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatScorePercentage, useScoreFormatters } from '../../../../i18n/scoreFormatters';
import { spacing } from '../../../../theme';

interface TrendCardsProps {
  tests: readonly TestSheet[];
  testType: TestType | null;
}

/** The latest percentage of the total and of each subject. */
export const TrendCards = memo(function TrendCardsContent({ tests, testType }: TrendCardsProps) {
  const navigation = useNavigation();
  const subjects = useAppData(data => data.subjects);

  return (
    <FlatList
      horizontal
      data={listTrends(tests, subjects)}
      keyExtractor={({ subject }) => subject?.id ?? 'total'}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
      renderItem={({ item }) => (
        <TrendSummaryCard
          {...item}
          onPress={() =>
            navigation.navigate('SubjectTrend', {
              subjectId: item.subject?.id ?? null,
              testType,
              testName: null,
            })
          }
        />
      )}
    />
  );
});

function getChangeTone(change: number | null): Tone {
  if (change === null || change === 0) {
    return 'neutral';
  }
  return change > 0 ? 'success' : 'warning';
}

function TrendSummaryCard({ subject, summary, onPress }: Trend & { onPress(): void }) {
  const { t } = useLocale();
  const { formatPercentageChange } = useScoreFormatters();
  const { latestResult, percentageChange } = summary;
  const name = subject?.name ?? t('scores.total');
  const percentage = formatScorePercentage(latestResult);
  const difference = percentageChange === null ? null : formatPercentageChange(percentageChange);
  const change = difference
    ? t('scores.subjectCard.change', { difference })
    : t('scores.subjectCard.firstResult');

  return (
    <Touchable
      aria-label={t('scores.subjectCard.label', { subject: name, percentage, change })}
      onPress={onPress}
    >
      <Card gap="xs" style={styles.card}>
        <Row style={styles.title}>
          {subject ? <ColorDot color={subject.color} /> : <Icon source={Sigma} size={14} />}
          <Text preset="bodyStrong">{name}</Text>
        </Row>
        <Text preset="title">{percentage}</Text>
        <Row>
          <Badge label={difference ?? change} tone={getChangeTone(percentageChange)} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.md },
  card: {
    flexGrow: 1,
    minWidth: 104,
    maxWidth: 240,
    marginHorizontal: spacing.xs,
    padding: spacing.md,
  },
  title: { flexGrow: 1, gap: 6 },
});
