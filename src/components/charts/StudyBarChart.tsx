import { useLocale } from '../../i18n/LocaleContext';
import { Stack } from '../atoms/Stack';
import { BarPlot, type BarPlotProps, type StudyBar } from './BarPlot';
import { ChartDetails, type ChartLink } from './ChartDetails';
import { TouchColumns, useColumnSelection } from './TouchColumns';

interface StudyBarChartProps<Bar> extends Pick<BarPlotProps, 'height' | 'color'> {
  bars: readonly Bar[];
  /** Returns the links under the values of the selected bar. */
  getLinks?(bar: Bar): ChartLink[];
}

/** Study time as bars, optionally stacked by subject. Tapping a bar shows its values. */
export function StudyBarChart<Bar extends StudyBar>({
  bars,
  getLinks,
  ...plotProps
}: StudyBarChartProps<Bar>) {
  const { formatDuration, formatLabel } = useLocale();
  const selection = useColumnSelection();
  const selectedBar = bars.find(bar => bar.key === selection.selectedKey);
  const columns = bars.map(({ key, title, totalMinutes, segments = [] }) => ({
    key,
    label: formatLabel([
      `${title}: ${formatDuration(totalMinutes)}`,
      ...segments.map(({ subject, minutes }) => `${subject.name} ${formatDuration(minutes)}`),
    ]),
  }));

  return (
    <Stack gap="sm">
      <BarPlot {...plotProps} bars={bars} selectedKey={selectedBar?.key}>
        <TouchColumns columns={columns} selection={selection} />
      </BarPlot>
      {selectedBar && (
        <ChartDetails
          title={selectedBar.title}
          totalMinutes={selectedBar.totalMinutes}
          rows={(selectedBar.segments ?? []).map(({ subject, minutes }) => ({
            key: subject.id,
            label: subject.name,
            color: subject.color,
            minutes,
          }))}
          links={getLinks?.(selectedBar)}
        />
      )}
    </Stack>
  );
}
