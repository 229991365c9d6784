import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import type { Subject } from '../../../../domain/subjects/subject';

interface SubjectRowProps {
  subject: Subject;
  /** Secondary text before `value`. */
  detail?: string;
  value?: string;
}

/** A subject's line on a test's card. */
export function SubjectRow({ subject, detail, value }: SubjectRowProps) {
  const values = (
    <Row wrap justify="flex-end" style={styles.values}>
      {detail ? <Caption>{detail}</Caption> : null}
      {value === undefined ? null : (
        <Text preset="captionStrong" align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </Row>
  );

  return (
    <Row wrap style={styles.row}>
      <Row style={styles.name}>
        <ColorDot color={subject.color} />
        <Text>{subject.name}</Text>
      </Row>
      {values}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  name: { flexShrink: 1 },
  values: { flexShrink: 1, marginLeft: 'auto', rowGap: 0 },
  value: { minWidth: 64 },
});
