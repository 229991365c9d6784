import { View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { useAppData } from '../../../../context/StoreContext';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { HOURS_PER_DAY, MINUTES_PER_DAY } from '../../../../domain/dates/timeUnits';
import { listTimelineBlocks, type TimelineBlock } from '../../../../domain/plans/dayTimeline';
import type { StudyRecord } from '../../../../domain/records/studyRecord';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, LIMITED_FONT_SCALE } from '../../../../theme';

/** Hours after the start of the study date. */
const TICK_OFFSETS = [0, 3, 6, 9, 12, 15, 18, 21];

function toDayPercentage(minutes: number) {
  return `${(minutes / MINUTES_PER_DAY) * 100}%` as const;
}

function Track({ label, blocks }: { label: string; blocks: readonly TimelineBlock[] }) {
  const styles = useStyles();
  const getSubject = useSubjectLookup();

  return (
    <Stack>
      <Caption preset="axis">{label}</Caption>
      <Row gap="none" align="stretch" style={styles.track}>
        {TICK_OFFSETS.map(offset => (
          <View key={offset} style={styles.interval} />
        ))}
        {blocks.map(block => (
          <View
            key={block.id}
            style={[
              styles.block,
              {
                left: toDayPercentage(block.offsetMinutes),
                width: toDayPercentage(block.minutes),
                backgroundColor: getSubject(block.subjectId).color,
              },
            ]}
          />
        ))}
      </Row>
    </Stack>
  );
}

/**
 * The plans of `date` above its `records` on a 24-hour axis. Screen readers skip it, because the
 * plan and record rows carry the same times.
 */
export function DayTimeline({
  date,
  records,
}: {
  date: LocalDate;
  records: readonly StudyRecord[];
}) {
  const { t } = useLocale();
  const dayStartHour = useAppData(data => data.settings.dayStartHour);
  const plans = usePlanStatuses(date).map(status => status.plan);
  const planBlocks = listTimelineBlocks(plans, dayStartHour);
  const recordBlocks = listTimelineBlocks(records, dayStartHour);

  if (planBlocks.length + recordBlocks.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs" aria-hidden>
      {planBlocks.length > 0 && <Track label={t('plans.review.planned')} blocks={planBlocks} />}
      <Track label={t('plans.review.studied')} blocks={recordBlocks} />
      <Row gap="none">
        {TICK_OFFSETS.map(offset => (
          <Caption key={offset} preset="axis" fill maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {(dayStartHour + offset) % HOURS_PER_DAY}
          </Caption>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 24 },
  interval: { flex: 1, marginRight: 1, borderRadius: 3, backgroundColor: colors.muted },
  block: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: 3 },
}));
