import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { StatRow } from '../../../components/molecules/StatRow';
import { ListScreen } from '../../../components/templates/ListScreen';
import { useAppData } from '../../../context/StoreContext';
import { sumBy } from '../../../domain/collections/aggregate';
import { getMonthLists } from '../../../domain/collections/monthlyLists';
import {
  EMPTY_HISTORY_FILTER,
  listHistoryDays,
  type HistoryDay,
  type HistoryFilter,
} from '../../../domain/records/history';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { HistoryDayCard } from './components/HistoryDayCard';
import { HistoryFilters } from './components/HistoryFilters';

/** Enough records to fill a screen. */
const INITIAL_RECORD_COUNT = 7;

/** Counts the first of `days` that together hold INITIAL_RECORD_COUNT records. */
function countInitialDays(days: readonly HistoryDay[]): number {
  const firstRecords = days
    .slice(0, INITIAL_RECORD_COUNT)
    .flatMap(day => day.records)
    .slice(0, INITIAL_RECORD_COUNT);
  return Math.max(1, new Set(firstRecords.map(record => record.date)).size);
}

const renderDay = ({ item }: { item: HistoryDay }) => <HistoryDayCard day={item} />;

export function HistoryScreen({ navigation, route }: StackScreenProps<'History'>) {
  const { t, formatDuration } = useLocale();
  const data = useAppData(
    useShallow(({ records, subjects, books }) => ({ records, subjects, books })),
  );
  const { range, subjectId = null, bookId = null } = route.params ?? {};
  const [filter, setFilter] = useState<HistoryFilter>({ query: '', subjectId, bookId, range });
  // A search reads every note, so it must not delay the typed text.
  const deferredFilter = useDeferredValue(filter);
  const days = useMemo(() => listHistoryDays(data, deferredFilter), [data, deferredFilter]);
  const batchDayCount = countInitialDays(days);

  function renderSummary() {
    if (getMonthLists(data.records).length === 0) {
      return (
        <EmptyState icon={History} message={t('history.empty')}>
          <Button
            icon={Plus}
            label={t('history.addRecord')}
            onPress={() => navigation.navigate('RecordEditor')}
          />
        </EmptyState>
      );
    }
    if (days.length === 0) {
      return (
        <EmptyState icon={SearchX} message={t('history.noMatches')}>
          <Button
            label={t('history.clearFilters')}
            onPress={() => setFilter(EMPTY_HISTORY_FILTER)}
          />
        </EmptyState>
      );
    }
    return (
      <StatRow
        stats={[
          {
            label: t('history.totalTime'),
            value: formatDuration(sumBy(days, day => day.totalMinutes)),
          },
          {
            label: t('history.recordCount'),
            value: String(sumBy(days, day => day.records.length)),
          },
        ]}
      />
    );
  }

  return (
    <ListScreen
      title={t('history.title')}
      onBack={navigation.goBack}
      hero={<HistoryFilters filter={filter} onChange={setFilter} />}
      list={{
        data: days,
        keyExtractor: day => day.date,
        renderItem: renderDay,
        initialNumToRender: batchDayCount,
        maxToRenderPerBatch: batchDayCount,
      }}
    >
      <Card isRaised>{renderSummary()}</Card>
    </ListScreen>
  );
}
