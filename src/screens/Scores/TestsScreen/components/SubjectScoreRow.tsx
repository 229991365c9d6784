import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { hasScore, type TestResult } from '../../../../domain/scores/score';
import { calculateTargetDifference } from '../../../../domain/scores/scoreMath';
import type { Subject } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';
import {
  formatDifference,
  formatScore,
  useScoreFormatters,
} from '../../../../i18n/scoreFormatters';
import { SubjectRow } from './SubjectRow';

/** The width of a subject's dot and its gap. */
const NAME_INSET = 18;

/** A score beside its deviation value, above the other values that the student entered. */
export function SubjectScoreRow({ subject, result }: { subject: Subject; result: TestResult }) {
  const { t } = useLocale();
  const { listResultDetails } = useScoreFormatters();

  if (!hasScore(result)) {
    return <SubjectRow subject={subject} detail={t('scores.noScore')} />;
  }
  const difference = calculateTargetDifference(result);
  const [deviation] = listResultDetails(result, ['deviation']);
  const details = listResultDetails(result, ['targetDeviation', 'classAverage', 'rank']);

  return (
    <View>
      <SubjectRow subject={subject} detail={deviation} value={formatScore(result)} />
      <Row wrap style={styles.details}>
        {difference !== null && (
          <Text preset="badge" color={difference < 0 ? 'warning' : 'success'}>
            {t('scores.targetDistance.compact', { difference: formatDifference(difference) })}
          </Text>
        )}
        {details.map(detail => (
          <Caption key={detail} preset="axis">
            {detail}
          </Caption>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ details: { rowGap: 0, marginLeft: NAME_INSET } });
