import { useState, type ReactNode } from 'react';
import { Stack } from '../../atoms/Stack';
import { WidthMeasurer } from '../../atoms/WidthMeasurer';
import { EmptyChart } from '../../molecules/EmptyChart';
import { BarDetails } from './BarDetails';
import { BarPlot } from './BarPlot';
import type { StudyBar } from './types';

export type { StudyBar };

interface StudyBarChartProps {
  bars: readonly StudyBar[];
  /** The height of the plot area. */
  height: number;
  /** Draws a dashed line at this value. */
  goalMinutes?: number;
  /** Renders links under the values of the selected bar. */
  renderActions?(bar: StudyBar): ReactNode;
}

/** Study time as bars stacked by subject. Tapping a bar shows its values. */
export function StudyBarChart({ bars, height, goalMinutes, renderActions }: StudyBarChartProps) {
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedBar = bars.find(bar => bar.key === selectedKey);

  if (bars.every(bar => bar.totalMinutes === 0)) {
    return <EmptyChart />;
  }
  return (
    <Stack gap="md">
      <WidthMeasurer>
        {width => (
          <BarPlot
            bars={bars}
            width={width}
            height={height}
            goalMinutes={goalMinutes}
            selectedKey={selectedBar?.key}
            onSelect={key => setSelectedKey(key === selectedKey ? undefined : key)}
          />
        )}
      </WidthMeasurer>
      {selectedBar && <BarDetails bar={selectedBar}>{renderActions?.(selectedBar)}</BarDetails>}
    </Stack>
  );
}
