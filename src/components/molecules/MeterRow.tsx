import { StyleSheet } from 'react-native';
import { Caption } from '../atoms/Caption';
import { ColorDot } from '../atoms/ColorDot';
import { ProgressBar } from '../atoms/ProgressBar';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

interface MeterRowProps {
  label: string;
  /** The colour of the dot and the bar. Without it there is no dot, and the bar has the accent colour. */
  color?: string;
  value: string;
  detail?: string;
  /** A ratio from 0 to 1. */
  progress: number;
}

/** A label and its value above a progress bar. The value moves down if both do not fit. */
export function MeterRow({ label, color, value, detail, progress }: MeterRowProps) {
  const values = (
    <Row style={styles.values}>
      <Text preset="bodyStrong">{value}</Text>
      {detail ? (
        <Caption align="right" style={styles.detail}>
          {detail}
        </Caption>
      ) : null}
    </Row>
  );

  return (
    <Stack gap="xs">
      <Row wrap style={styles.row}>
        <Row style={styles.label}>
          {color && <ColorDot color={color} />}
          <Text>{label}</Text>
        </Row>
        {values}
      </Row>
      <ProgressBar label={label} progress={progress} color={color} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexShrink: 1 },
  values: { marginLeft: 'auto' },
  detail: { minWidth: 32 },
});
