import { StyleSheet, useWindowDimensions } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import type { Subject } from '../../../../domain/subjects/subject';
import { textPresets } from '../../../../theme';

const { lineHeight } = textPresets.body;

interface SubjectRowProps {
  subject: Subject;
  /** Secondary text before `value`. */
  detail?: string;
  value?: string;
}

/** A subject's line on a test's card. `detail` moves under the name if both do not fit. */
export function SubjectRow({ subject, detail, value }: SubjectRowProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row align="flex-start">
      <Stack justify="center" style={{ height: lineHeight * fontScale }}>
        <ColorDot color={subject.color} />
      </Stack>
      <Row fill wrap justify="space-between" style={styles.nameAndDetail}>
        <Text>{subject.name}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </Row>
      {value !== undefined && (
        <Text preset="captionStrong" align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  nameAndDetail: { rowGap: 0 },
  value: { minWidth: 64, lineHeight },
});
