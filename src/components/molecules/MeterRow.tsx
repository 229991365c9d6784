import { StyleSheet } from 'react-native';
import { Caption } from '../atoms/Caption';
import { ColorDot } from '../atoms/ColorDot';
import { ProgressBar } from '../atoms/ProgressBar';
import { Row } from '../atoms/Row';
import { SplitRow } from '../atoms/SplitRow';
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

/** A label and its value above a progress bar. */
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
      <SplitRow leadingText={label} trailing={values}>
        {color && <ColorDot color={color} />}
        <Text fill>{label}</Text>
      </SplitRow>
      <ProgressBar label={label} progress={progress} color={color} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  values: { marginLeft: 'auto' },
  detail: { minWidth: 32 },
});
