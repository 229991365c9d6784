import { screen } from '@testing-library/react-native';
import { buildStudyRecord, MATH, YESTERDAY } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { openDayReview } from '../flows/plans';
import { openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

const subjects = [MATH];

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
