import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { IconButton } from '../../../components/atoms/IconButton';
import { ListScreen } from '../../../components/templates/ListScreen';
import { useToast } from '../../../context/ToastContext';
import { listTrendPoints, matchesFilter } from '../../../domain/scores/trend';
import { useSavedTest } from '../../../hooks/useSavedTest';
import { useSubjectLookup } from '../../../hooks/useSubjectLookup';
import { useTestSheets } from '../../../hooks/useTestSheets';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { ResultListItem } from './components/ResultListItem';
import { TrendCard } from './components/TrendCard';
import { TrendFilters } from './components/TrendFilters';

export function SubjectTrend({ navigation, route }: StackScreenProps<'SubjectTrend'>) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const showToast = useToast();
  const getSubject = useSubjectLookup();
  const [filter, setFilter] = useState(route.params);
  const { subjectId, testType, testName } = filter;
  const subject = subjectId === null ? undefined : getSubject(subjectId);
  const tests = useTestSheets(null);
  const allPoints = useMemo(() => listTrendPoints(tests, subjectId), [tests, subjectId]);
  const points = useMemo(
    () => allPoints.filter(point => matchesFilter(point.test, filter)),
    [allPoints, filter],
  );
  const listedPoints = [...points].reverse();
  const handleAdd = () => navigation.navigate('TestEditor', { testType, subjectId: subject?.id });

  useSavedTest(test => {
    if (!allPoints.some(point => point.test.id === test.id)) {
      showToast({ message: t('scores.trend.savedWithoutScore') });
    } else if (!matchesFilter(test, filter)) {
      setFilter({ subjectId, testType: testType && test.type, testName: null });
    }
  });

  return (
    <ListScreen
      title={subject?.name ?? t('scores.total')}
      onBack={navigation.goBack}
      actions={
        points.length > 0 && <IconButton icon={Plus} label={t('scores.add')} onPress={handleAdd} />
      }
      hero={<TrendFilters points={allPoints} value={filter} onChange={setFilter} />}
      list={{
        data: listedPoints,
        keyExtractor: point => point.result.id,
        // The chart leaves room for few rows.
        initialNumToRender: 3,
        windowSize: 3,
        renderItem: ({ item, index }) => (
          <ResultListItem
            point={item}
            previousPoint={listedPoints[index + 1]}
            subjectId={subjectId}
            isFirst={index === 0}
            onPress={() => navigation.navigate('TestEditor', { testId: item.test.id })}
          />
        ),
      }}
    >
      {/* The key returns the chart to the newest result when the filter changes. */}
      <TrendCard
        key={`${testType}/${testName}`}
        points={points}
        color={subject?.color ?? colors.outline}
        onAdd={handleAdd}
      />
    </ListScreen>
  );
}
