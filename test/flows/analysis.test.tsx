import { screen } from '@testing-library/react-native';
import { createPreviewLocale } from '../../dev/services/previewLocale';
import { addDays } from '../../src/domain/dates/localDate';
import { ENGLISH, TODAY, YESTERDAY } from '../builders';
import { buildMinutesGoal } from '../builders/goals';
import { createFakeServices } from '../fakes';
import { pressButton, selectOption, selectRowOption } from '../interactions';
import { openAnalysis, openHome } from '../steps/analysis';

describe.each([
  ['Monday', 1, '30m', 30],
  ['Sunday', 0, '1h 30m', 90],
])(
  '60 minutes on Sunday and 30 on Monday, with weeks starting on %s',
  (_weekday, weekStartsOn, expectedTotal, expectedPercentage) => {
    beforeEach(() =>
      openHome(
        [
          { date: '2026-11-15', minutes: 60 },
          { date: '2026-11-16', minutes: 30 },
        ],
        {
          now: '2026-11-16T12:00',
          settings: { weekStartsOn },
          goals: [buildMinutesGoal({ kind: 'weeklyMinutes', targetMinutes: 100 })],
        },
      ),
    );

    it(`total ${expectedTotal} this week on Home`, () => {
      expect(screen.getByLabelText('This week')).toHaveAccessibilityValue({
        now: expectedPercentage,
      });
    });

    it(`total ${expectedTotal} this week in Goals`, async () => {
      await pressButton('Goals');

      expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
    });

    it(`total ${expectedTotal} this week in Analysis`, async () => {
      await pressButton('Analysis');

      expect(screen.getByLabelText(`Total: ${expectedTotal}`)).toBeOnTheScreen();
    });
  },
);

describe('the period', () => {
  it.each([
    ['Week', '10m'],
    ['Month', '20m'],
    ['Year', '30m'],
    ['All', '40m'],
  ])('%s totals %s', async (periodName, expectedTotal) => {
    const dates = ['2027-03-10', '2027-03-01', '2027-02-28', '2026-12-31'];
    await openAnalysis(
      dates.map(date => ({ date, minutes: 10 })),
      { now: '2027-03-10T12:00' },
    );
    await selectOption(periodName);

    expect(screen.getByLabelText(`Total: ${expectedTotal}`)).toBeOnTheScreen();
  });

  it.each([
    ['en-US', 'Analysis', 'All', 'Jul 1 – Aug 31, 2026'],
    ['en-GB', 'Analysis', 'All', '1 Jul – 31 Aug 2026'],
    ['ja-JP', '分析', '全期間', '2026年7月1日〜8月31日'],
  ])(
    'names a shared year once in %s',
    async (languageTag, screenName, periodName, expectedTitle) => {
      const services = { ...createFakeServices(), deviceLocale: createPreviewLocale(languageTag) };
      await openHome([{ date: '2026-07-01' }], { now: '2026-08-31T12:00', services });
      await pressButton(screenName);
      await selectOption(periodName);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  it('steps from March 31 back to February', async () => {
    await openAnalysis([{ date: '2027-02-10' }], { now: '2027-03-31T12:00' });
    await selectOption('Month');
    await pressButton('Previous month');

    expect(screen.getByLabelText('Choose a period, February 2027')).toBeOnTheScreen();
  });

  it('steps forward no further than the current week', async () => {
    await openAnalysis([{ date: '2027-01-01' }]);
    await pressButton('Previous week');
    await pressButton('Next week');

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  it('is compared with the same part of the prior one while in progress', async () => {
    await openAnalysis([{ minutes: 90 }, { date: '2027-01-01' }, { date: '2027-01-02' }]);

    expect(screen.getByLabelText('+1h vs this time last week')).toBeOnTheScreen();
  });
});

describe('the day bars', () => {
  it.each([
    ['a month end', '2027-05-02', ['Thu, Apr 29', 'Fri, Apr 30', 'Sat, May 1', 'Sun, May 2']],
    ['a year end', '2027-01-03', ['Thu, Dec 31, 2026', 'Fri, Jan 1', 'Sat, Jan 2', 'Sun, Jan 3']],
    ['a leap day', '2024-03-03', ['Thu, Feb 29', 'Fri, Mar 1', 'Sat, Mar 2', 'Sun, Mar 3']],
    [
      'the start of DST',
      '2027-03-14',
      ['Thu, Mar 11', 'Fri, Mar 12', 'Sat, Mar 13', 'Sun, Mar 14'],
    ],
    ['the end of DST', '2026-11-01', ['Thu, Oct 29', 'Fri, Oct 30', 'Sat, Oct 31', 'Sun, Nov 1']],
  ])('label each date once across %s', async (_description, sunday, expectedTitles) => {
    const records = [-3, -2, -1, 0].map(offset => ({ date: addDays(sunday, offset) }));
    await openAnalysis(records, { now: `${addDays(sunday, 3)}T12:00` });
    await pressButton('Previous week');

    expect(
      screen.getAllByLabelText(/: 30m, Math 30m$/).map(bar => bar.props.accessibilityLabel),
    ).toEqual(expectedTitles.map(title => `${title}: 30m, Math 30m`));
  });

  it('leave out a record that a change of time zone puts after today, and say so', async () => {
    const app = await openAnalysis([{ date: '2027-01-04' }], { now: '2027-01-04T08:00' });
    await app.resumeApp('2027-01-03T18:00');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '1 record is dated after today, so it is not counted yet.',
    );
  });
});

describe('a selected bar', () => {
  it('links to the records of its month', async () => {
    await openAnalysis([{ date: '2026-12-05', note: 'Limits' }, { note: 'Vectors' }]);
    await selectOption('All');
    await pressButton('December 2026: 30m, Math 30m');
    await pressButton('See records');

    expect(screen.getByText('Limits')).toBeOnTheScreen();
    expect(screen.queryByText('Vectors')).not.toBeOnTheScreen();
  });

  it.each([
    ['Home', openHome],
    ['Analysis', openAnalysis],
  ])('links from %s to the Day Review of its date', async (_screenName, openScreen) => {
    await openScreen([{ date: YESTERDAY, note: 'Limits' }]);
    await pressButton('Yesterday: 30m, Math 30m');
    await pressButton('Review day');

    expect(screen.getByText('Limits')).toBeOnTheScreen();
  });

  it('shows its minutes by subject', async () => {
    await openHome([
      { date: YESTERDAY, minutes: 20 },
      { date: YESTERDAY, minutes: 25, subjectId: ENGLISH.id },
    ]);
    await pressButton(/^Yesterday: 45m/);

    expect(screen.getByText('25m').parent).toHaveTextContent('English25m');
  });
});

describe('the cards', () => {
  it('distribute 90 minutes from 22:30 over hours 22 and 23', async () => {
    await openAnalysis([{ startAt: `${TODAY}T22:30`, minutes: 90 }]);
    await selectOption('Month');

    expect(screen.getByLabelText('22:00–23:00: 30m')).toBeOnTheScreen();
    expect(screen.getByLabelText('23:00–24:00: 1h')).toBeOnTheScreen();
  });

  it('state how many records have no start time', async () => {
    await openAnalysis([{ startAt: null }, { startAt: null }]);

    expect(screen.getByText('2 records with no start time are left out.')).toBeOnTheScreen();
  });

  it('name the subject that has gone longest without study', async () => {
    await openAnalysis([{ date: TODAY }, { date: '2026-12-30', subjectId: ENGLISH.id }]);

    expect(screen.getByText('You last studied English 9 days ago.')).toBeOnTheScreen();
  });

  it('link a week of the heatmap to its records', async () => {
    await openAnalysis([{ date: '2026-12-30', minutes: 45 }, { date: TODAY }]);
    await pressButton('Dec 28 – Jan 3: 45m on 1 day');
    await pressButton('See records');

    expect(screen.getByLabelText('Study time, 45m')).toBeOnTheScreen();
  });
});

describe('the subject filter', () => {
  const records = [
    { date: YESTERDAY },
    { startAt: `${TODAY}T09:00` },
    { startAt: `${TODAY}T09:30`, minutes: 20, subjectId: ENGLISH.id },
  ];

  it('applies to every card', async () => {
    await openAnalysis(records);
    await selectOption('Month');
    await selectRowOption('Subject', 'English');

    for (const label of [
      'Total: 20m',
      'Today: 20m, English 20m',
      'Daily average, 10m',
      'Streak, 1 day',
      'Jan 4 – Jan 10: 20m on 1 day',
      'Longest streak, 1 day',
      '9:00–10:00: 20m',
      'Friday: 20m',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it("selects the subject's own daily goal for the goal line", async () => {
    const goals = [
      buildMinutesGoal(),
      buildMinutesGoal({ subjectId: ENGLISH.id, targetMinutes: 20 }),
    ];
    await openAnalysis(records, { goals });
    await selectRowOption('Subject', 'English');

    expect(screen.getByText('Daily goal 20m · met on 1 day')).toBeOnTheScreen();
  });
});
