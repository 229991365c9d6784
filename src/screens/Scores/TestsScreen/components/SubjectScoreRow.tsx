import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { Row } from '../../../../components/atoms/Row';
import { SplitRow } from '../../../../components/atoms/SplitRow';
import { Text } from '../../../../components/atoms/Text';
import type { ScoredResult } from '../../../../domain/scores/score';
import { calculateTargetDifference } from '../../../../domain/scores/scoreMath';
import type { Subject } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDifference, formatScore } from '../../../../i18n/scoreFormatters';

export function SubjectScoreRow({ subject, result }: { subject: Subject; result: ScoredResult }) {
  const { t } = useLocale();
  const difference = calculateTargetDifference(result);

  const values = (
    <Row style={styles.values}>
      <Text preset="captionStrong">{formatScore(result)}</Text>
      {difference !== null && (
        <Row justify="flex-end" style={styles.badgeColumn}>
          <Badge
            label={t('scores.targetDistance.compact', {
              difference: formatDifference(difference),
            })}
            tone={difference < 0 ? 'warning' : 'success'}
          />
        </Row>
      )}
    </Row>
  );

  return (
    <SplitRow leadingText={subject.name} trailing={values}>
      <ColorDot color={subject.color} />
      <Text fill>{subject.name}</Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  values: { marginLeft: 'auto' },
  badgeColumn: { minWidth: 84 },
});
