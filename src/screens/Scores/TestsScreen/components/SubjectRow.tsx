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

/** A subject's line on a test's card. `detail` and `value` move under a name that needs the width. */
export function SubjectRow({ subject, detail, value }: SubjectRowProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Row align="flex-start">
      <Stack justify="center" style={{ height: lineHeight * fontScale }}>
        <ColorDot color={subject.color} />
      </Stack>
      <Row fill wrap style={styles.content}>
        <Text>{subject.name}</Text>
        <Row style={styles.detailAndValue}>
          {detail ? <Caption>{detail}</Caption> : null}
          {value !== undefined && (
            <Text preset="captionStrong" align="right" style={styles.value}>
              {value}
            </Text>
          )}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { rowGap: 0 },
  detailAndValue: { flexShrink: 1, marginLeft: 'auto' },
  value: { minWidth: 64, lineHeight },
});
