import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { StatRow } from '../../../../components/molecules/StatRow';
import { calculateTargetDifference } from '../../../../domain/scores/scoreMath';
import { summarizeTrend, type TrendPoint } from '../../../../domain/scores/trend';
import { useLocale } from '../../../../i18n/LocaleContext';
import {
  formatPercentage,
  formatScorePercentage,
  useScoreFormatters,
} from '../../../../i18n/scoreFormatters';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  /** Oldest first. */
  points: readonly TrendPoint[];
  color: string;
  onAdd(): void;
}

export function TrendCard({ points, color, onAdd }: TrendCardProps) {
  const { t } = useLocale();
  const { formatTargetDistance, formatPercentageChange } = useScoreFormatters();
  const summary = summarizeTrend(points);

  if (!summary) {
    return (
      <Card isRaised>
        <EmptyChart reason={t('scores.trend.emptyReason')} />
        <Button icon={Plus} label={t('scores.add')} onPress={onAdd} />
      </Card>
    );
  }

  const { latestResult, bestPercentage, averagePercentage, percentageChange } = summary;
  const targetDifference = calculateTargetDifference(latestResult);
  const stats = [
    { label: t('scores.trend.best'), value: formatPercentage(bestPercentage) },
    { label: t('scores.trend.average'), value: formatPercentage(averagePercentage) },
    ...(percentageChange === null
      ? []
      : [{ label: t('scores.trend.change'), value: formatPercentageChange(percentageChange) }]),
  ];

  return (
    <Card isRaised>
      <View>
        <Caption>{t('scores.trend.latest')}</Caption>
        <Row wrap gap="xs" justify="space-between">
          <Text preset="figure">{formatScorePercentage(latestResult)}</Text>
          {targetDifference !== null && (
            <Badge
              label={formatTargetDistance(targetDifference)}
              tone={targetDifference < 0 ? 'warning' : 'success'}
            />
          )}
        </Row>
      </View>
      <TrendChart points={points} color={color} />
      <Divider />
      <StatRow stats={stats} />
    </Card>
  );
}
