import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { buildAppData, ENGLISH, MATH } from '../../test/builders';
import { getMinuteTimestamp, MINUTE_MS } from '../../test/builders/timer';
import { sumBy } from '../domain/collections/aggregate';
import { listAllItems } from '../domain/collections/monthlyLists';
import { findOverlappingRecord } from '../domain/records/recordChecks';
import { sumRecordMinutes } from '../domain/records/studyRecord';
import { addTimerProgress, startTimer, stopTimer, switchTimer } from './timerActions';

const buildTarget = subjectId => ({ subjectId, bookId: null, planId: null });

function createRunningStore(timerMode) {
  jest.setSystemTime(getMinuteTimestamp(0));
  const store = createStore(() =>
    buildAppData({ subjects: [MATH, ENGLISH], settings: { timerMode, pomoCycles: 12 } }),
  );
  startTimer(store, buildTarget(MATH.id));
  return store;
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['stopwatch', durationMs => durationMs],
  [
    'pomodoro',
    durationMs =>
      Math.floor(durationMs / (30 * MINUTE_MS)) * 25 * MINUTE_MS +
      Math.min(durationMs % (30 * MINUTE_MS), 25 * MINUTE_MS),
  ],
])('after any sequence of switches of a %s', (timerMode, getFocusMs) => {
  const switchesArbitrary = fc.array(
    fc.record({
      durationMs: fc.oneof(fc.nat(2 * MINUTE_MS), fc.nat(300 * MINUTE_MS)),
      subjectId: fc.constantFrom(MATH.id, ENGLISH.id),
    }),
    { minLength: 1 },
  );

  function runSwitches(switches) {
    const store = createRunningStore(timerMode);
    for (const { durationMs, subjectId } of switches) {
      jest.setSystemTime(Date.now() + durationMs);
      switchTimer(store, buildTarget(subjectId));
    }
    return store.getState().records;
  }

  function calculateUnrecordedMs(switches) {
    const recordedMs = sumRecordMinutes(listAllItems(runSwitches(switches))) * MINUTE_MS;
    return sumBy(switches, ({ durationMs }) => getFocusMs(durationMs)) - recordedMs;
  }

  it('the recorded minutes never exceed the focus time', () => {
    fc.assert(
      fc.property(switchesArbitrary, switches => {
        expect(calculateUnrecordedMs(switches)).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  it('less than one minute per session is unrecorded', () => {
    fc.assert(
      fc.property(switchesArbitrary, switches => {
        expect(calculateUnrecordedMs(switches)).toBeLessThan(switches.length * MINUTE_MS);
      }),
    );
  });

  it('no two records overlap', () => {
    fc.assert(
      fc.property(switchesArbitrary, switches => {
        const records = runSwitches(switches);

        expect(
          listAllItems(records).filter(record => findOverlappingRecord(records, record)),
        ).toEqual([]);
      }),
    );
  });
});

it.each([
  ['stopTimer', stopTimer],
  ['switchTimer', store => switchTimer(store, buildTarget(ENGLISH.id))],
])('%s keeps the progress of a session under one minute as a result', (_, endSession) => {
  const store = createRunningStore('stopwatch');
  addTimerProgress(store, [{ kind: 'amount', unitCount: 4 }]);
  endSession(store);

  expect(store.getState().timerSession).toMatchObject({
    status: 'stopped',
    progressEntries: [{ unitCount: 4 }],
  });
});
