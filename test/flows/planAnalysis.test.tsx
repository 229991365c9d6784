import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH, MATH, YESTERDAY } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { renderAppWithPlus } from '../steps/plus';

const DATA = {
  subjects: [MATH, ENGLISH],
  records: [
    buildStudyRecord({ date: YESTERDAY, minutes: 40 }),
    buildStudyRecord({ date: YESTERDAY, minutes: 25, subjectId: ENGLISH.id }),
  ],
};

describe('the plan completion rate', () => {
  it('is 50% for 2 done of 4 plans up to today, with 3 more later in the week', async () => {
    const plans = [
      ...['04', '08'].map(day => buildPlan({ date: `2027-01-${day}`, done: true })),
      ...['05', '08', '09', '09', '10'].map(day => buildPlan({ date: `2027-01-${day}` })),
    ];
    await renderApp({ data: { ...DATA, plans } });
    await pressButton('Analysis');

    expect(screen.getByLabelText('Plans done, 50%')).toBeOnTheScreen();
  });

  it('is absent if there are no plans', async () => {
    await renderApp({ data: DATA });
    await pressButton('Analysis');

    expect(screen.queryByText('Plans done')).toBeNull();
  });
});

describe('the weekly report', () => {
  const data = { ...DATA, planSeries: [buildPlanSeries()] };

  it('compares planned and actual time by subject and day', async () => {
    await renderAppWithPlus({ data });
    await pressButton('Analysis');

    expect(screen.getByLabelText('Math, Thursday: studied 40m, planned 1h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Math, Friday: studied 0m, planned 1h')).toBeOnTheScreen();
    expect(screen.getByLabelText('English, Thursday: studied 25m, planned 0m')).toBeOnTheScreen();
  });

  it('is replaced by a link to the purchase screen in the free tier', async () => {
    await renderApp({ data });
    await pressButton('Analysis');
    await pressButton('See Kotsulog Plus');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});
