import { getPeriodRange } from '../../src/domain/analysis/period';
import { createAnalysisScope } from '../../src/domain/analysis/scope';
import { listDates } from '../../src/domain/dates/dateRange';
import { getHistoryRange } from '../../src/domain/records/recordSelection';
import { buildRecordLists, TODAY } from '.';

/** Returns the record overrides of `minutes` on each date from `startDate` to `endDate`. */
export function listDailyOverrides(startDate, endDate, minutes = 60) {
  return listDates({ startDate, endDate }).map(date => ({ date, minutes }));
}

/** The period is `range` if given, and otherwise the `kind` that contains `date`. Weeks start on Monday. */
export function buildAnalysisScope(
  overridesList,
  { kind = 'week', today = TODAY, date = today, range, subjectId = null } = {},
) {
  const records = buildRecordLists(overridesList);
  const period = range
    ? { kind: 'custom', range }
    : {
        kind,
        range: kind === 'all' ? getHistoryRange(records, today) : getPeriodRange(kind, date, 1),
      };
  return createAnalysisScope(records, { period, subjectId }, today);
}
