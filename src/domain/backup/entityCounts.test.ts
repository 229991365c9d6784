import { COMPLETE_DATA } from '../../../test/builders/data';
import { buildPlan, buildPlanSeries } from '../../../test/builders/plans';
import { countEntities } from './entityCounts';

it('counts a series and its stored occurrences as one plan', () => {
  const series = buildPlanSeries();
  const plans = [buildPlan({ seriesId: series.id }), buildPlan({ seriesId: series.id })];

  expect(countEntities({ ...COMPLETE_DATA, plans, planSeries: [series] }).plans).toBe(1);
});
