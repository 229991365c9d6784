import { useMemo, useState } from 'react';
import { TestTypeFilter } from '../../../components/organisms/TestTypeFilter';
import { ListScreen } from '../../../components/templates/ListScreen';
import { listTrendPoints } from '../../../domain/scores/trend';
import { useScoredTests } from '../../../hooks/useScoredTests';
import { useSubjectLookup } from '../../../hooks/useSubjectLookup';
import type { StackScreenProps } from '../../../navigation/types';
import { ResultListItem } from './components/ResultListItem';
import { TrendCard } from './components/TrendCard';

export function SubjectTrend({ navigation, route }: StackScreenProps<'SubjectTrend'>) {
  const getSubject = useSubjectLookup();
  const subject = getSubject(route.params.subjectId);
  const [testType, setTestType] = useState(route.params.testType);
  const tests = useScoredTests(testType);
  const points = useMemo(() => listTrendPoints(tests, subject.id), [tests, subject.id]);

  return (
    <ListScreen
      title={subject.name}
      onBack={navigation.goBack}
      hero={<TestTypeFilter value={testType} onChange={setTestType} />}
      list={{
        data: [...points].reverse(),
        keyExtractor: point => point.result.id,
        windowSize: 3,
        renderItem: ({ item, index }) => (
          <ResultListItem
            point={item}
            isFirst={index === 0}
            isLast={index === points.length - 1}
            onPress={() => navigation.navigate('TestEditor', { testId: item.test.id })}
          />
        ),
      }}
    >
      {/* The key returns the chart to the newest result when the type changes. */}
      <TrendCard
        key={testType}
        points={points}
        color={subject.color}
        onAdd={() => navigation.navigate('TestEditor', { testType })}
      />
    </ListScreen>
  );
}
