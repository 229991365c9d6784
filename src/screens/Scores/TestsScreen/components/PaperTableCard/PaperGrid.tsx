import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Caption } from '../../../../../components/atoms/Caption';
import { Row } from '../../../../../components/atoms/Row';
import { Stack } from '../../../../../components/atoms/Stack';
import { Text } from '../../../../../components/atoms/Text';
import type { PaperTable } from '../../../../../domain/scores/pastPapers';
import type { Test } from '../../../../../domain/scores/score';
import { useLocale } from '../../../../../i18n/LocaleContext';
import { MIN_TOUCH_SIZE, spacing } from '../../../../../theme';
import { AttemptCell, EmptyCell } from './PaperCells';

const YEAR_WIDTH = 44;
const MIN_CELL_WIDTH = 56;
const VISIBLE_COLUMN_COUNT = 3;
/** The visible width of a further column, which shows that the grid scrolls. */
const OVERFLOW_WIDTH = 20;

function useGridScale(): number {
  return Math.max(1, useWindowDimensions().fontScale);
}

/** Includes the gap between two rows. */
export function usePaperRowHeight(): number {
  return MIN_TOUCH_SIZE * useGridScale() + spacing.xs;
}

interface PaperGridProps {
  table: PaperTable;
  /** The attempt to scroll to, if `table` has it. */
  savedTest?: Test;
  width: number;
}

/** Exam years by attempts. The year column is fixed while the attempts scroll sideways. */
export function PaperGrid({ table: { name, rows }, savedTest, width }: PaperGridProps) {
  const { t } = useLocale();
  const scale = useGridScale();
  const columnCount = Math.max(VISIBLE_COLUMN_COUNT, ...rows.map(row => row.attempts.length + 1));
  const columnsWidth =
    width - YEAR_WIDTH * scale - (columnCount > VISIBLE_COLUMN_COUNT ? OVERFLOW_WIDTH : 0);
  const cellSize = {
    width: Math.max(
      MIN_CELL_WIDTH * scale,
      (columnsWidth + spacing.xs) / VISIBLE_COLUMN_COUNT - spacing.xs,
    ),
    height: MIN_TOUCH_SIZE * scale,
  };
  const firstHeaders = t('scores.papers.firstAttempts', { returnObjects: true });

  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const savedColumnIndex = Math.max(
    ...rows.map(row => row.attempts.findIndex(({ test }) => test.id === savedTest?.id)),
  );

  // Centres the saved attempt. A new column is reachable only once `contentWidth` includes it.
  useEffect(() => {
    if (savedColumnIndex >= 0) {
      const x = Math.max(0, savedColumnIndex - 1) * (cellSize.width + spacing.xs);
      scrollRef.current?.scrollTo({ x, animated: false });
    }
  }, [savedColumnIndex, cellSize.width, contentWidth]);

  return (
    <Row gap="none" align="flex-end">
      <Stack aria-hidden gap="xs" style={{ width: YEAR_WIDTH * scale }}>
        {rows.map(({ examYear }) => (
          <Stack key={examYear} justify="center" style={{ height: cellSize.height }}>
            <Text preset="captionStrong">{examYear ?? t('scores.papers.noYear')}</Text>
          </Stack>
        ))}
      </Stack>
      <ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={setContentWidth}
      >
        <Stack gap="xs">
          <Row aria-hidden gap="xs">
            {Array.from({ length: columnCount }, (_, index) => (
              <Caption key={index} preset="axis" align="center" style={{ width: cellSize.width }}>
                {firstHeaders[index] ??
                  t('scores.papers.laterAttempt', { attemptNumber: index + 1 })}
              </Caption>
            ))}
          </Row>
          {rows.map(({ examYear, attempts }) => (
            <Row key={examYear} gap="xs">
              {attempts.map(attempt => (
                <AttemptCell key={attempt.test.id} attempt={attempt} size={cellSize} />
              ))}
              <EmptyCell
                pastPaper={{ name, examYear }}
                attemptNumber={attempts.length + 1}
                size={cellSize}
              />
            </Row>
          ))}
        </Stack>
      </ScrollView>
    </Row>
  );
}
