import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { PagedList } from '../../../../components/molecules/PagedList';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import type { TimerTarget } from '../../../../domain/timer/timerSession';
import {
  listTimerSuggestions,
  omitSessionSuggestion,
} from '../../../../domain/timer/timerSuggestions';
import { usePlanStatuses } from '../../../../hooks/usePlanStatuses';
import { useStartTimer } from '../../../../hooks/useStartTimer';
import { useSwitchTimer } from '../../../../hooks/useSwitchTimer';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { SuggestionRow } from './SuggestionRow';

function useTimerSuggestions() {
  const today = useToday();
  const subjects = useAppData(data => data.subjects);
  const books = useAppData(data => data.books);
  const records = useAppData(data => data.records);
  const todayPlans = usePlanStatuses(today);

  return useMemo(
    () => listTimerSuggestions({ subjects, books, records }, todayPlans, today),
    [subjects, books, records, todayPlans, today],
  );
}

/** What to study next. A row starts the timer, or during a session switches to it. */
export function SuggestionsCard({ sessionTarget }: { sessionTarget: TimerTarget | null }) {
  const { t } = useLocale();
  const startTimer = useStartTimer();
  const switchTimer = useSwitchTimer();
  const allSuggestions = useTimerSuggestions();
  const isSwitch = sessionTarget !== null;
  const suggestions = isSwitch
    ? omitSessionSuggestion(allSuggestions, sessionTarget)
    : allSuggestions;

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Card gap="none" style={styles.card}>
      <CardHeader
        title={t(isSwitch ? 'timer.suggestions.switchTitle' : 'timer.suggestions.idleTitle')}
        detail={isSwitch ? t('timer.suggestions.switchHint') : undefined}
      />
      <PagedList items={suggestions}>
        {visibleSuggestions =>
          visibleSuggestions.map(suggestion => (
            <SuggestionRow
              key={suggestion.key}
              suggestion={suggestion}
              isSwitch={isSwitch}
              onSelect={isSwitch ? switchTimer : startTimer}
            />
          ))
        }
      </PagedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.md, paddingBottom: spacing.sm } });
