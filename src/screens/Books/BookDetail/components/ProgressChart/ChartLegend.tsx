import { StyleSheet } from 'react-native';
import { Caption } from '../../../../../components/atoms/Caption';
import { LineSample } from '../../../../../components/atoms/LineSample';
import { Row } from '../../../../../components/atoms/Row';
import { Text } from '../../../../../components/atoms/Text';
import { useToday } from '../../../../../context/TodayContext';
import { SERIES_NAMES, type ProgressPoint } from '../../../../../domain/books/progressSeries';
import type { LocalDate } from '../../../../../domain/dates/localDate';
import { useLocale } from '../../../../../i18n/LocaleContext';
import type { LineStyles } from './chartLayout';

interface ChartLegendProps {
  points: readonly ProgressPoint[];
  selectedDate?: LocalDate;
  lineStyles: LineStyles;
}

/** Names each drawn series, and shows its value on `selectedDate`. */
export function ChartLegend({ points, selectedDate, lineStyles }: ChartLegendProps) {
  const { t, formatRelativeDate } = useLocale();
  const today = useToday();
  const selectedPoint = points.find(point => point.date === selectedDate);
  const describedPoints = selectedPoint ? [selectedPoint] : points;
  const names = SERIES_NAMES.filter(name => describedPoints.some(point => point[name] !== null));

  return (
    <>
      {selectedPoint && (
        <Text preset="captionStrong" align="center">
          {formatRelativeDate(selectedPoint.date, today)}
        </Text>
      )}
      <Row wrap gap="md" justify="center" style={styles.legend}>
        {names.map(name => (
          <Row key={name} gap="xs">
            <LineSample {...lineStyles[name]} />
            <Caption>{t(`books.detail.series.${name}`)}</Caption>
            {selectedPoint && <Text preset="captionStrong">{selectedPoint[name]}</Text>}
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: 0 } });
