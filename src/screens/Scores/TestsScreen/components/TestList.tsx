import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { useScrollProps } from '../../../../components/templates/Screen/useScrollProps';
import { useToday } from '../../../../context/TodayContext';
import type { Test, TestType } from '../../../../domain/scores/score';
import type { TestSheet } from '../../../../domain/scores/testHistory';
import { listTestItems, type TestListItem } from '../../../../domain/scores/testList';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { useScrollToTest } from '../hooks/useScrollToTest';
import { PaperTableCard } from './PaperTableCard';
import { TestCard } from './TestCard';
import { TrendCards } from './TrendCards';
import { UpcomingTestCard } from './UpcomingTestCard';

/** Fills a phone's screen: the trends, a heading and two cards. */
const RENDER_BATCH_SIZE = 4;

interface ListItemProps {
  item: TestListItem;
  testType: TestType | null;
  savedTest?: Test;
}

// FlatList renders all of its mounted items again whenever its window moves.
const ListItem = memo(function ListItemContent({ item, testType, savedTest }: ListItemProps) {
  const { t } = useLocale();

  switch (item.kind) {
    case 'upcomingTest':
      return <UpcomingTestCard test={item.test} previousTest={item.previousTest} />;
    case 'trends':
      return <TrendCards tests={item.tests} testType={testType} />;
    case 'heading':
      return (
        <View style={styles.heading}>
          <CardHeader
            title={t(`scores.groups.${item.type}`)}
            detail={t('scores.testCount', { count: item.testCount })}
          />
        </View>
      );
    case 'scoredTest':
      return <TestCard test={item.test} total={item.total} />;
    case 'paperTable':
      return <PaperTableCard table={item.table} savedTest={savedTest} />;
  }
});

interface TestListProps {
  /** Oldest first. */
  tests: readonly TestSheet[];
  testType: TestType | null;
  /** The test to scroll to. */
  savedTest?: Test;
  emptyState: ReactElement;
  /** Called if `savedTest` is far below the mounted items. */
  onDistantTest(test: Test): void;
}

export function TestList({ tests, testType, savedTest, emptyState, onDistantTest }: TestListProps) {
  const today = useToday();
  const items = useMemo(() => listTestItems(tests, today), [tests, today]);
  const listProps = useScrollToTest(items, savedTest, onDistantTest);
  useScrollToTop(listProps.ref);

  return (
    <FlatList
      {...useScrollProps()}
      {...listProps}
      data={items}
      initialNumToRender={RENDER_BATCH_SIZE}
      maxToRenderPerBatch={RENDER_BATCH_SIZE}
      windowSize={5}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <View style={index > 0 && styles.laterItem}>
          <ListItem
            item={item}
            testType={testType}
            savedTest={item.kind === 'paperTable' ? savedTest : undefined}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  laterItem: { paddingTop: spacing.md },
});
