import { View } from 'react-native';
import { sumComparisons, type SubjectComparison } from '../../domain/plans/planComparison';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { ColorDot } from '../atoms/ColorDot';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { PagedList } from '../molecules/PagedList';

interface PlannedTimeBarProps {
  comparisons: readonly SubjectComparison[];
  /** The minutes of a full bar, unless more are planned. */
  targetMinutes?: number;
}

/** The planned time of each subject, as the segments of one bar above their legend. */
export function PlannedTimeBar({ comparisons, targetMinutes = 0 }: PlannedTimeBarProps) {
  const { formatDuration, formatLabel } = useLocale();
  const styles = useStyles();
  const segments = comparisons.filter(({ plannedMinutes }) => plannedMinutes > 0);
  const unplannedMinutes = targetMinutes - sumComparisons(segments).plannedMinutes;

  if (segments.length === 0) {
    return null;
  }
  return (
    <>
      <Row align="stretch" style={styles.track} testID="planned-time-bar">
        {segments.map(({ subject, plannedMinutes }) => (
          <View
            key={subject.id}
            style={[styles.segment, { flexGrow: plannedMinutes, backgroundColor: subject.color }]}
          />
        ))}
        {unplannedMinutes > 0 && <View style={{ flexGrow: unplannedMinutes }} />}
      </Row>
      <PagedList items={segments} initialCount={8}>
        {visibleSegments => (
          <Row wrap gap="md" style={styles.legend}>
            {visibleSegments.map(({ subject, plannedMinutes }) => (
              <Row
                key={subject.id}
                gap="xs"
                accessible
                role="group"
                aria-label={formatLabel([subject.name, formatDuration(plannedMinutes)])}
                style={styles.legendItem}
              >
                <ColorDot color={subject.color} size={8} />
                <Caption numberOfLines={1}>{subject.name}</Caption>
                <Text preset="captionStrong" style={styles.duration}>
                  {formatDuration(plannedMinutes)}
                </Text>
              </Row>
            ))}
          </Row>
        )}
      </PagedList>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 8, gap: 2, borderRadius: radii.pill, backgroundColor: colors.muted },
  segment: { borderRadius: radii.pill },
  legend: { rowGap: spacing.xs },
  legendItem: { maxWidth: '100%' },
  duration: { flexShrink: 0 },
}));
