import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import type { StudyBar } from '../../../../components/charts/BarPlot';
import { StudyBarChart } from '../../../../components/charts/StudyBarChart';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { useLocale } from '../../../../i18n/LocaleContext';

const CHART_HEIGHT = 96;

interface DistributionCardProps {
  title: string;
  bars: readonly StudyBar[];
  color: string;
  footnote?: string;
}

/** A single-colour bar chart whose header names the highest bar. */
export function DistributionCard({ title, bars, color, footnote }: DistributionCardProps) {
  const { t } = useLocale();
  const peakBar = bars.reduce((peak, bar) => (bar.totalMinutes > peak.totalMinutes ? bar : peak));

  return (
    <Card gap="sm">
      <CardHeader
        title={title}
        detail={peakBar.totalMinutes > 0 ? t('analysis.peak', { title: peakBar.title }) : undefined}
      />
      <StudyBarChart bars={bars} height={CHART_HEIGHT} color={color} />
      {footnote !== undefined && <Caption>{footnote}</Caption>}
    </Card>
  );
}
