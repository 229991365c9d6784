import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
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

/** Enough days of one record each to fill a screen. */
const INITIAL_DAY_COUNT = 6;

const renderDay = ({ item }: { item: HistoryDay }) => <HistoryDayCard day={item} />;

export function HistoryScreen({ navigation, route }: StackScreenProps<'History'>) {
  const { t, formatDuration } = useLocale();
  const records = useAppData(data => data.records);
  const { range, subjectId = null, bookId = null } = route.params ?? {};
  const [filter, setFilter] = useState<HistoryFilter>({ query: '', subjectId, bookId, range });
  // A search reads every note, so it must not delay the typed text.
  const deferredFilter = useDeferredValue(filter);
  const days = useMemo(() => listHistoryDays(records, deferredFilter), [records, deferredFilter]);

  function renderSummary() {
    if (getMonthLists(records).length === 0) {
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
        initialNumToRender: INITIAL_DAY_COUNT,
      }}
    >
      <Card isRaised>{renderSummary()}</Card>
    </ListScreen>
  );
}
