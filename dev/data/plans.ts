import type { AppData } from '../../src/domain/appData';
import { groupBy } from '../../src/domain/collections/aggregate';
import { groupByMonth, listAllItems } from '../../src/domain/collections/monthlyLists';
import { listDates } from '../../src/domain/dates/dateRange';
import { addDays } from '../../src/domain/dates/localDate';
import { listOccurrences } from '../../src/domain/plans/occurrences';
import type { Plan, PlanSeries } from '../../src/domain/plans/plan';
import type { GeneratorContext } from './dataSets';

const BENCHMARK_SERIES_COUNT = 20;
const FUTURE_DAY_COUNT = 21;

const SERIES_TEMPLATES = [
  {
    title: 'Reading and listening',
    subjectId: 'english',
    startTime: '20:00',
    plannedMinutes: 45,
    weekdays: [0, 2, 4, 5],
  },
  {
    title: 'Integration practice',
    subjectId: 'math',
    startTime: '16:00',
    plannedMinutes: 60,
    weekdays: [1, 3, 5, 6],
  },
];

const TODAY_TEMPLATE = {
  title: 'Mechanics review',
  subjectId: 'physics',
  startTime: '19:00',
  plannedMinutes: 60,
};

const SINGLE_TEMPLATES = [
  TODAY_TEMPLATE,
  { title: 'Modern history quiz', subjectId: 'history', startTime: '21:00', plannedMinutes: 30 },
  { title: 'Redo wrong answers', subjectId: 'chemistry', startTime: null, plannedMinutes: 45 },
];

/** Returns endless series that start on the first date of the data set. */
function generateSeries({ name, range, random }: GeneratorContext): PlanSeries[] {
  const copyCount = name === 'sample' ? 1 : BENCHMARK_SERIES_COUNT / SERIES_TEMPLATES.length;
  return Array.from({ length: copyCount }, () => SERIES_TEMPLATES)
    .flat()
    .map(template => ({
      ...template,
      id: random.nextId(),
      bookId: null,
      reminderOffsetMin: 10,
      rule: 'weekly',
      startDate: range.startDate,
      untilDate: null,
      exceptions: [],
      earlierVersions: [],
    }));
}

function generateSinglePlans({ range, today, random }: GeneratorContext): Plan[] {
  return listDates({ ...range, endDate: addDays(today, FUTURE_DAY_COUNT) })
    .filter(date => date === today || random.nextBoolean(0.55))
    .map(date => ({
      ...(date === today ? TODAY_TEMPLATE : random.pickItem(SINGLE_TEMPLATES)),
      id: random.nextId(),
      date,
      reminderOffsetMin: null,
      bookId: null,
      seriesId: null,
      done: false,
      remainderPlanId: null,
    }));
}

/** Marks most past plans done, and links each record to a plan of its date and subject. */
export function addPlans(data: AppData, context: GeneratorContext): AppData {
  const { range, today, random } = context;
  const seriesList = generateSeries(context);
  const plans = [
    ...seriesList.flatMap(series => listOccurrences(series, range)),
    ...generateSinglePlans(context),
  ].map(plan => ({ ...plan, done: plan.date < today && random.nextBoolean(0.65) }));

  const getLinkKey = (item: Pick<Plan, 'date' | 'subjectId'>) => `${item.date}/${item.subjectId}`;
  const planIdByLinkKey = new Map(plans.map(plan => [getLinkKey(plan), plan.id]));
  const plansBySeriesId = groupBy(plans, plan => plan.seriesId);

  return {
    ...data,
    plans: groupByMonth(plans),
    planSeries: seriesList.map(series => ({
      ...series,
      exceptions: (plansBySeriesId.get(series.id) ?? []).map(plan => plan.date),
    })),
    records: groupByMonth(
      listAllItems(data.records).map(record => ({
        ...record,
        planId: planIdByLinkKey.get(getLinkKey(record)) ?? null,
      })),
    ),
  };
}
