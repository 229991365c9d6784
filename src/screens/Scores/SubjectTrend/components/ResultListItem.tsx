import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Divider } from '../../../../components/atoms/Divider';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { useAppData } from '../../../../context/StoreContext';
import type { Test } from '../../../../domain/scores/score';
import { calculateStudyTimeBetween } from '../../../../domain/scores/studyTime';
import type { TrendPoint } from '../../../../domain/scores/trend';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import { ResultValues } from './ResultValues';

interface ResultListItemProps {
  point: TrendPoint;
  /** The result before `point`, which is the next item. Undefined for the last item. */
  previousPoint?: TrendPoint;
  /** Null in the trend of the totals. */
  subjectId: string | null;
  isFirst: boolean;
  onPress(): void;
}

/** The items of a virtualised list have no common parent, so each draws its part of the card. */
export function ResultListItem({
  point,
  previousPoint,
  subjectId,
  isFirst,
  onPress,
}: ResultListItemProps) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.firstItem, !previousPoint && styles.lastItem]}>
      {isFirst && (
        <View style={styles.header}>
          <CardHeader title={t('scores.trend.results')} />
        </View>
      )}
      <Divider />
      <Touchable onPress={onPress} style={styles.target}>
        <Row>
          <Stack fill>
            <ResultValues point={point} passMark={subjectId === null ? point.test.passMark : null}>
              {previousPoint && previousPoint.test.date < point.test.date && (
                <StudyTimeCaption
                  previousTest={previousPoint.test}
                  test={point.test}
                  subjectId={subjectId}
                />
              )}
              {subjectId === null && point.test.note !== '' && (
                <Text preset="caption" style={styles.note}>
                  {point.test.note}
                </Text>
              )}
            </ResultValues>
          </Stack>
          <Icon source={ChevronRight} color="textSecondary" size={18} />
        </Row>
      </Touchable>
    </View>
  );
}

interface StudyTimeCaptionProps {
  previousTest: Test;
  test: Test;
  subjectId: string | null;
}

function StudyTimeCaption({ previousTest, test, subjectId }: StudyTimeCaptionProps) {
  const { t, formatDuration } = useLocale();
  const records = useAppData(data => data.records);
  const { totalMinutes, minutesBySubjectId } = calculateStudyTimeBetween(
    records,
    previousTest,
    test,
  );
  const minutes = subjectId === null ? totalMinutes : minutesBySubjectId.get(subjectId);

  return (
    <Caption color="accentText">
      {t('scores.studyTime.sincePreviousResult', { duration: formatDuration(minutes ?? 0) })}
    </Caption>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstItem: {
    marginTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  note: { marginTop: spacing.xs },
  target: { paddingVertical: spacing.md },
}));
