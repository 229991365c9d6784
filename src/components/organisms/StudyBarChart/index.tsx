import { useState } from 'react';
import { Stack } from '../../atoms/Stack';
import { WidthMeasurer } from '../../atoms/WidthMeasurer';
import { ChartDetails, type ChartLink } from '../../molecules/ChartDetails';
import { EmptyChart } from '../../molecules/EmptyChart';
import { BarPlot, type BarPlotOptions } from './BarPlot';
import type { StudyBar } from './types';

export type { StudyBar };

interface StudyBarChartProps<Bar> extends BarPlotOptions {
  bars: readonly Bar[];
  /** Returns the links under the values of the selected bar. */
  getLinks?(bar: Bar): ChartLink[];
}

/** Study time as bars, optionally stacked by subject. Tapping a bar shows its values. */
export function StudyBarChart<Bar extends StudyBar>({
  bars,
  getLinks,
  ...plotOptions
}: StudyBarChartProps<Bar>) {
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedBar = bars.find(bar => bar.key === selectedKey);

  if (bars.every(bar => bar.totalMinutes === 0)) {
    return <EmptyChart />;
  }
  return (
    <Stack gap="sm">
      <WidthMeasurer>
        {width => (
          <BarPlot
            {...plotOptions}
            bars={bars}
            width={width}
            selectedKey={selectedBar?.key}
            onSelect={key => setSelectedKey(key === selectedKey ? undefined : key)}
          />
        )}
      </WidthMeasurer>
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
