import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH, MATH, TODAY, YESTERDAY } from '../builders';
import { buildDatedGoal } from '../builders/goals';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { doublePressButton, openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { getPlanCheckbox, openDayReview } from '../steps/plans';

const subjects = [MATH, ENGLISH];

async function openCalendar(data = {}) {
  const app = await renderApp({ data: { subjects, ...data } });
  await openTab('Calendar');
  return app;
}

describe('the calendar', () => {
  it('labels a day with its study total and plan count', async () => {
    await openCalendar({
      records: [buildStudyRecord({ minutes: 135 })],
      plans: [buildPlan()],
      planSeries: [buildPlanSeries()],
    });

    expect(
      screen.getByRole('button', { name: 'Friday, January 8, Today, studied 2h 15m, 2 plans' }),
    ).toHaveTextContent(/2:15/);
  });

  it('returns to the current month', async () => {
    await openCalendar();
    await pressButton('Previous month');
    await pressButton('Back to today');

    expect(screen.getByRole('button', { name: 'Friday, January 8, Today' })).toBeOnTheScreen();
  });

  it('shows the new month after a resume in it', async () => {
    const app = await openCalendar();
    await app.resumeApp('2027-02-01T08:00');

    expect(screen.getByRole('button', { name: 'Monday, February 1, Today' })).toBeOnTheScreen();
  });

  it('stays on the selected month when the date changes', async () => {
    const app = await openCalendar();
    await pressButton('Next month');
    await app.resumeApp('2027-02-01T08:00');

    expect(screen.getByRole('button', { name: 'Monday, February 1, Today' })).toBeOnTheScreen();
  });

  it('names a countdown on its day and under the month', async () => {
    await openCalendar({ goals: [buildDatedGoal({ targetDate: '2027-01-22' })] });

    expect(
      screen.getByRole('button', { name: 'Friday, January 22, Entrance exam' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Entrance exam, Fri, Jan 22' })).toBeOnTheScreen();
  });

  it('adds a plan in the visible month', async () => {
    await openCalendar();
    await pressButton('Next month');
    await pressButton('Add plan');

    expect(screen.getByRole('button', { name: 'Date, Mon, Feb 1' })).toBeOnTheScreen();
  });
});

describe('Day Review', () => {
  it("lists the day's records with their notes", async () => {
    const records = [
      buildStudyRecord({ date: YESTERDAY, startAt: `${YESTERDAY}T17:00`, note: 'Limits' }),
    ];
    await renderApp({ data: { subjects, records } });
    await openDayReview('Thursday, January 7');

    expect(screen.getByRole('button', { name: 'Math, 30m, 17:00, Limits' })).toBeOnTheScreen();
  });

  it.each(['Add plan', 'Add record'])('prefills its date for "%s"', async buttonName => {
    await renderApp({ data: { subjects } });
    await openDayReview('Thursday, January 7');
    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Date, Yesterday' })).toBeOnTheScreen();
  });

  it('offers no record on a future date', async () => {
    await renderApp({ data: { subjects } });
    await openDayReview('Saturday, January 9');

    expect(screen.queryByRole('button', { name: 'Add record' })).toBeNull();
  });

  it('titles a future date as a plan', async () => {
    await renderApp({ data: { subjects } });
    await openDayReview('Saturday, January 9');

    expect(screen.getByRole('heading', { name: 'Day plan' })).toBeOnTheScreen();
  });

  it('moves one plan for a double tap on "Move to tomorrow"', async () => {
    const app = await renderApp({
      data: { subjects, plans: [buildPlan(), buildPlan({ title: 'Vectors' })] },
    });
    await pressButton('Review today');
    await doublePressButton('Move to tomorrow: Integrals', 'Move to tomorrow: Vectors');

    expect((await app.readStoredData()).plans).toMatchObject([
      { date: '2027-01-09' },
      { date: TODAY },
    ]);
  });

  it('still names the remainder of a plan that was completed after the move', async () => {
    const remainderPlan = buildPlan({ date: '2027-01-09', plannedMinutes: 20 });
    const plan = buildPlan({ remainderPlanId: remainderPlan.id });
    const records = [buildStudyRecord({ minutes: 60, planId: plan.id })];
    await renderApp({ data: { subjects, plans: [plan, remainderPlan], records } });
    await pressButton('Review today');

    expect(screen.getByText('20m moved to Sat, Jan 9')).toBeOnTheScreen();
  });

  it('moves an overdue plan to the day after today', async () => {
    const app = await renderApp({ data: { subjects, plans: [buildPlan({ date: '2027-01-05' })] } });
    await openDayReview('Tuesday, January 5');
    await pressButton('Move to tomorrow: Integrals');

    expect((await app.readStoredData()).plans).toMatchObject([{ date: '2027-01-09' }]);
  });

  it.each([
    ['a done plan', { plans: [buildPlan({ done: true })] }],
    ['an occurrence', { planSeries: [buildPlanSeries()] }],
  ])('does not offer to move %s', async (_description, data) => {
    await renderApp({ data: { subjects, ...data } });
    await pressButton('Review today');

    expect(screen.queryByText('Move to tomorrow')).toBeNull();
  });
});

describe('Day Review with no plans', () => {
  beforeEach(async () => {
    const records = [
      buildStudyRecord({ minutes: 60 }),
      buildStudyRecord({ subjectId: ENGLISH.id, minutes: 170 }),
    ];
    await renderApp({ data: { subjects, records } });
    await openDayReview('Friday, January 8');
  });

  it('scales the bars to each other', () => {
    expect(screen.getByRole('progressbar', { name: 'Math' })).toHaveAccessibilityValue({ now: 35 });
    expect(screen.getByRole('progressbar', { name: 'English' })).toHaveAccessibilityValue({
      now: 100,
    });
  });

  it('shows the records before the plans', () => {
    const [firstHeading] = screen.getAllByRole('heading', { name: /^(Timeline|Plans)$/ });

    expect(firstHeading).toHaveTextContent('Timeline');
  });
});

describe('"Move to tomorrow" with 40 of 60 minutes done', () => {
  const plan = buildPlan();
  let app;

  beforeEach(async () => {
    const records = [buildStudyRecord({ minutes: 40, planId: plan.id })];
    app = await renderApp({ data: { subjects, plans: [plan], records } });
    await pressButton('Review today');
    await pressButton('Move to tomorrow: Integrals');
  });

  it('leaves today at 40 of 60 minutes, not done', () => {
    expect(screen.getByRole('button', { name: 'Integrals, Math, 40m of 1h' })).toBeOnTheScreen();
    expect(getPlanCheckbox('Integrals')).not.toBeChecked();
  });

  it('gives tomorrow a 20-minute plan', async () => {
    expect((await app.readStoredData()).plans).toMatchObject([
      { date: TODAY, plannedMinutes: 60 },
      { date: '2027-01-09', plannedMinutes: 20, title: 'Integrals' },
    ]);
  });

  it('says where the minutes went instead of offering the move again', () => {
    expect(screen.getByText('20m moved to Sat, Jan 9')).toBeOnTheScreen();
    expect(screen.queryByText('Move to tomorrow')).toBeNull();
  });

  it('can be undone', async () => {
    await pressButton('Undo');

    expect((await app.readStoredData()).plans).toEqual([plan]);
  });
});
