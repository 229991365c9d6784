import { memo } from 'react';
import { View } from 'react-native';
import { Deferred } from '../../../components/atoms/Deferred';
import { CrashCard, ErrorBoundary } from '../../../components/organisms/ErrorBoundary';
import { Screen } from '../../../components/templates/Screen';
import { DeferredDataProvider } from '../../../context/ScreenDataProvider';
import { useAppData } from '../../../context/StoreContext';
import { getMonthLists } from '../../../domain/collections/monthlyLists';
import { useIsPlusActive } from '../../../hooks/useIsPlusActive';
import { GoalsCard } from './components/GoalsCard';
import { HomeFooter } from './components/HomeFooter';
import { PlansCard } from './components/PlansCard';
import { QuotasCard } from './components/QuotasCard';
import { TimerChips } from './components/TimerChips';
import { TodayRecordsCard } from './components/TodayRecordsCard';
import { TodaySummary } from './components/TodaySummary';
import { WeekCard } from './components/WeekCard';
import { WelcomeCard } from './components/WelcomeCard';
import { styles } from './styles';

/** Memoised, because starting the timer re-renders the screen around it. */
const HomeCards = memo(function HomeCardsContent() {
  const hasRecords = useAppData(data => getMonthLists(data.records).length > 0);
  // The tall welcome card would push the first quotas and plans below the fold.
  const hasSchedule = useAppData(data => data.books.length + getMonthLists(data.plans).length > 0);
  return (
    <>
      <ErrorBoundary Fallback={CrashCard}>
        {hasRecords || hasSchedule ? <WeekCard /> : <WelcomeCard />}
      </ErrorBoundary>
      <ErrorBoundary Fallback={CrashCard}>
        <QuotasCard />
      </ErrorBoundary>
      <Deferred>
        <DeferredDataProvider>
          <ErrorBoundary Fallback={CrashCard}>
            <PlansCard />
          </ErrorBoundary>
          <ErrorBoundary Fallback={CrashCard}>
            <GoalsCard />
          </ErrorBoundary>
        </DeferredDataProvider>
        <ErrorBoundary Fallback={CrashCard}>{hasRecords && <TodayRecordsCard />}</ErrorBoundary>
      </Deferred>
    </>
  );
});

export function HomeScreen() {
  const isTiming = useAppData(data => data.timerSession !== null);
  const hasAdSlot = !useIsPlusActive() && !isTiming;

  return (
    <Screen
      hero={
        <>
          <TodaySummary />
          <TimerChips />
        </>
      }
      footer={<HomeFooter hasAdSlot={hasAdSlot} />}
    >
      <HomeCards />
      <View
        testID="home-spacer"
        style={[styles.recordButtonSpacer, hasAdSlot && styles.adSlotOffset]}
      />
    </Screen>
  );
}
