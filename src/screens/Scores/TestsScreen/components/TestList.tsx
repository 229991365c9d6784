import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { useScrollProps } from '../../../../components/templates/Screen/useScrollProps';
import type { TestType } from '../../../../domain/scores/score';
import { groupTestsByType, type ScoredTest } from '../../../../domain/scores/testHistory';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { SubjectCards } from './SubjectCards';
import { TestCard } from './TestCard';

const RENDER_BATCH_SIZE = 6;

interface TestListProps {
  /** Oldest first. */
  tests: readonly ScoredTest[];
  testType: TestType | null;
  emptyState: ReactElement;
}

export function TestList({ tests, testType, emptyState }: TestListProps) {
  const { t } = useLocale();
  const sections = groupTestsByType(tests).map(group => ({ key: group.type, data: group.tests }));

  return (
    <SectionList
      {...useScrollProps()}
      sections={sections}
      initialNumToRender={RENDER_BATCH_SIZE}
      maxToRenderPerBatch={RENDER_BATCH_SIZE}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<SubjectCards tests={tests} testType={testType} />}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <CardHeader
            title={t(`scores.groups.${section.key}`)}
            detail={t('scores.testCount', { count: section.data.length })}
          />
        </View>
      )}
      renderItem={({ item }) => <TestCard test={item} />}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.xl, paddingHorizontal: spacing.xs },
});
