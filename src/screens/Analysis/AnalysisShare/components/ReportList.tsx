import { ColorDot } from '../../../../components/atoms/ColorDot';
import { Divider } from '../../../../components/atoms/Divider';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { sumBy } from '../../../../domain/collections/aggregate';
import { useLocale } from '../../../../i18n/LocaleContext';

const MAX_ROW_COUNT = 8;

interface ReportRow {
  key: string;
  label: string;
  color?: string;
  minutes: number;
  value: string;
}

interface ReportListProps {
  /** Largest first. */
  rows: readonly ReportRow[];
  /** Returns the label of the row that stands for `count` others; `count` is at least 2. */
  formatRest(count: number): string;
}

/** A list of bounded height: the last row sums the study time of those that do not fit. */
export function ReportList({ rows, formatRest }: ReportListProps) {
  const { formatDuration } = useLocale();
  const restRows = rows.slice(MAX_ROW_COUNT - 1);
  const minutes = sumBy(restRows, row => row.minutes);
  const restRow: ReportRow = {
    key: 'rest',
    label: formatRest(restRows.length),
    minutes,
    value: formatDuration(minutes),
  };
  const visibleRows =
    rows.length > MAX_ROW_COUNT ? [...rows.slice(0, MAX_ROW_COUNT - 1), restRow] : rows;

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <Stack gap="sm">
        {visibleRows.map(({ key, label, color, value }) => (
          <Row key={key}>
            {color && <ColorDot color={color} />}
            <Text fill numberOfLines={2}>
              {label}
            </Text>
            <Text preset="captionStrong">{value}</Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}
