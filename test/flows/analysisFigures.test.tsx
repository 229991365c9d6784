import { screen } from '@testing-library/react-native';
import { buildSubject, ENGLISH, TODAY } from '../builders';
import { listDailyOverrides } from '../builders/analysis';
import { buildGoalRule, buildMinutesGoal } from '../builders/goals';
import { buildPlan } from '../builders/plans';
import { pressButton, selectOption } from '../interactions';
import { openAnalysis, openHome } from '../steps/analysis';
import { listBarMinutes, listYAxisLabels } from '../steps/charts';

describe('study from December 24 to January 6, except on the 29th', () => {
  beforeEach(async () => {
    const records = listDailyOverrides('2026-12-24', '2027-01-06').filter(
      ({ date }) => date !== '2026-12-29',
    );
    await openAnalysis(records, { now: '2027-01-06T20:00' });
    await selectOption('Year');
  });

  it('has a longest streak of 6 days in the second year', () => {
    expect(screen.getByLabelText('Longest streak, 6 days')).toBeOnTheScreen();
  });

  it('has a longest streak of 5 days in the first year', async () => {
    await pressButton('Previous year');

    expect(screen.getByLabelText('Longest streak, 5 days')).toBeOnTheScreen();
  });

  it("shows today's streak only in the current year", async () => {
    expect(screen.getByLabelText('Streak, 8 days')).toBeOnTheScreen();
    await pressButton('Previous year');

    expect(screen.queryByText('Streak')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Days studied, 7 of 8')).toBeOnTheScreen();
  });
});

describe('All', () => {
  it('counts a day older than 52 weeks in Studied and Best day', async () => {
    await openAnalysis([{ date: '2024-05-01', minutes: 480 }, { date: TODAY }]);
    await selectOption('All');

    expect(screen.getByLabelText('Studied, 2 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best day, 8h')).toBeOnTheScreen();
  });

  it('counts the plans before the first record in Plans done', async () => {
    const plans = [
      ...['2027-01-04', '2027-01-05'].map(date => buildPlan({ date })),
      ...['2027-01-07', '2027-01-08'].map(date => buildPlan({ date, done: true })),
    ];
    await openAnalysis([{ date: '2027-01-07' }], { plans });
    await selectOption('All');

    expect(screen.getByLabelText('Plans done, 50%')).toBeOnTheScreen();
  });
});

describe.each(['2027-01-09', '9999-12-31', '0001-01-01'])('10 hours dated %s', date => {
  beforeEach(() =>
    openAnalysis([
      { date: TODAY, minutes: 60 },
      { date, minutes: 600, note: 'Wrong clock' },
    ]),
  );

  it('distort no average, axis or heatmap of All', async () => {
    await selectOption('All');

    expect(screen.getByLabelText('Daily average, 1h')).toBeOnTheScreen();
    expect(listBarMinutes()).toEqual([60]);
    expect(listYAxisLabels()).toEqual(['0m', '15m', '30m', '45m', '60m']);
    expect(screen.getByText('18 weeks to Jan 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Jan 4 – Jan 10: 1h on 1 day')).toBeOnTheScreen();
  });

  it.each(['History', 'See records'])('are reachable through %s', async buttonName => {
    await pressButton(buttonName);

    expect(screen.getByText('Wrong clock')).toBeOnTheScreen();
  });
});

it('shows a share of 600 in 601 minutes as 99%', async () => {
  await openAnalysis([{ minutes: 600 }, { minutes: 1, subjectId: ENGLISH.id }]);

  expect(screen.getAllByText(/%$/).map(text => text.props.children)).toEqual(['99%', '<1%']);
});

it('keeps three days met after the daily goal rises from 2h to 5h', async () => {
  const rules = [
    buildGoalRule({ effectiveDate: '2027-01-05', targetMinutes: 120 }),
    buildGoalRule({ effectiveDate: TODAY, targetMinutes: 300 }),
  ];
  await openAnalysis(listDailyOverrides('2027-01-04', TODAY, 120), {
    goals: [buildMinutesGoal({ rules })],
  });

  expect(screen.getByText('Daily goal 2h–5h · met on 3 days')).toBeOnTheScreen();
});

it('mounts 8 of 60 subject shares', async () => {
  const subjects = Array.from({ length: 60 }, (_, order) =>
    buildSubject({ id: `subject${order}`, name: `Subject ${order}`, order }),
  );
  await openAnalysis(
    subjects.map(({ id }) => ({ date: '2027-01-04', subjectId: id, minutes: 10 })),
    { subjects },
  );

  expect(screen.getAllByRole('progressbar')).toHaveLength(8);
});

describe('an empty chart', () => {
  it('on Home names the last study day after a week off', async () => {
    await openHome([{ date: '2026-12-20' }, { date: '2027-01-01' }, { date: '2027-02-01' }]);

    expect(screen.getByText('No data yet')).toBeOnTheScreen();
    expect(screen.getByText('You last studied on Fri, Jan 1.')).toBeOnTheScreen();
  });

  it('on a fresh install says what starts it', async () => {
    await openAnalysis([], { subjects: [] });

    expect(screen.getAllByText('No data yet')).toHaveLength(4);
    expect(screen.getAllByText('Your first record starts this chart.')).toHaveLength(4);
  });

  it('in a week off says that the period has no study', async () => {
    await openAnalysis([{ date: '2027-01-01' }]);

    expect(screen.getAllByText('No study was recorded in this period.')).toHaveLength(3);
  });
});
