import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { TestTypeFilter } from '../../../components/organisms/TestTypeFilter';
import { ScreenFrame } from '../../../components/templates/Screen/ScreenFrame';
import { useAppData } from '../../../context/StoreContext';
import type { Test, TestType } from '../../../domain/scores/score';
import { useSavedTest } from '../../../hooks/useSavedTest';
import { useTestSheets } from '../../../hooks/useTestSheets';
import { useLocale } from '../../../i18n/LocaleContext';
import { spacing } from '../../../theme';
import { TestList } from './components/TestList';

export function TestsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasStoredTests = useAppData(data => data.tests.length > 0);
  const [selectedType, setSelectedType] = useState<TestType | null>(null);
  const [savedTest, setSavedTest] = useState<Test>();
  const testType = hasStoredTests ? selectedType : null;
  const tests = useTestSheets(testType);
  const handleAdd = () => navigation.navigate('TestEditor', { testType });

  useSavedTest(test => {
    setSelectedType(testType && test.type);
    setSavedTest(test);
  });

  // A hidden list measures no items, so scrolling to a test ends on blur.
  useFocusEffect(useCallback(() => () => setSavedTest(undefined), []));

  function handleTypeChange(type: TestType | null) {
    setSelectedType(type);
    setSavedTest(undefined);
  }

  const emptyState = (
    <Card>
      <EmptyState
        icon={ClipboardCheck}
        title={hasStoredTests ? undefined : t('scores.emptyTitle')}
        message={t(hasStoredTests ? 'scores.emptyType' : 'scores.empty')}
      >
        <Button icon={Plus} label={t('scores.add')} onPress={handleAdd} />
      </EmptyState>
    </Card>
  );

  return (
    <ScreenFrame
      title={t('common.tabs.Tests')}
      actions={
        tests.length > 0 && (
          <IconButton icon={Plus} variant="primary" label={t('scores.add')} onPress={handleAdd} />
        )
      }
    >
      {/* Outside the list, so that each type is one tap away at any scroll offset. */}
      {hasStoredTests && (
        <View style={styles.filterBar}>
          <TestTypeFilter value={testType} onChange={handleTypeChange} />
        </View>
      )}
      {/* The key resets the scroll offset when the type changes. */}
      <TestList
        key={testType}
        tests={tests}
        testType={testType}
        savedTest={savedTest}
        emptyState={emptyState}
        onDistantTest={test => setSelectedType(test.type)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filterBar: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
