import { screen } from '@testing-library/react-native';
import { buildSubject, ENGLISH, MATH } from '../builders';
import { buildDatedGoal, buildMinutesGoal } from '../builders/goals';
import { buildPlan } from '../builders/plans';
import { openTab, pressButton, pressControl, selectOption } from '../interactions';
import { renderApp } from '../renderApp';
import { getPlanCheckbox } from '../steps/plans';

const subjects = [MATH, ENGLISH, buildSubject({ id: 'physics', name: 'Physics', order: 2 })];

async function openWeek(data = {}) {
  const app = await renderApp({ data: { subjects, ...data } });
  await openTab('Calendar');
  await selectOption('Week');
  return app;
}

describe('three plans on each of five days, on the free tier with no earlier plans', () => {
  const DATES = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];
  const [ADD_MONDAY, ...ADD_OTHER_DAYS] = [
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
  ].map((weekday, index) => ['button', `Add plan, ${weekday}, January ${11 + index}`]);
  const OPEN_NEXT_WEEK = [
    ['tab', 'Calendar'],
    ['radio', 'Week'],
    ['button', 'Next week'],
  ];

  /** Performs `taps` from Home, and returns the subject and minutes of the plans of each of DATES. */
  async function planWeek(taps) {
    const app = await renderApp({ data: { subjects } });
    for (const [role, name] of taps) {
      await pressControl(role, name);
    }
    const { plans } = await app.readStoredData();
    return DATES.map(date =>
      plans
        .filter(plan => plan.date === date)
        .map(plan => `${plan.subjectId} ${plan.plannedMinutes}`)
        .sort(),
    );
  }

  const listQuickAddTaps = (addTap, names) => [
    addTap,
    ...names.map(name => ['checkbox', name]),
    ['button', 'Add 3 plans'],
  ];
  const listEditorTaps = (subjectName, minutes) => [
    ADD_MONDAY,
    ['button', 'New plan'],
    ['radio', subjectName],
    ['radio', `${minutes} minutes`],
    ['button', 'Save'],
  ];

  it('take 28 taps with an hour for each subject', async () => {
    const taps = [
      ...OPEN_NEXT_WEEK,
      ...[ADD_MONDAY, ...ADD_OTHER_DAYS].flatMap(addTap =>
        listQuickAddTaps(addTap, ['1h of English', '1h of Math', '1h of Physics']),
      ),
    ];

    expect(await planWeek(taps)).toEqual(Array(5).fill(['english 60', 'math 60', 'physics 60']));
    expect(taps).toHaveLength(28);
  });

  it('take 38 taps with lengths of their own', async () => {
    const taps = [
      ...OPEN_NEXT_WEEK,
      ...listEditorTaps('English', 45),
      ...listEditorTaps('Math', 90),
      ...listEditorTaps('Physics', 30),
      ...ADD_OTHER_DAYS.flatMap(addTap =>
        listQuickAddTaps(addTap, ['English, 45m', 'Math, 1h 30m', 'Physics, 30m']),
      ),
    ];

    expect(await planWeek(taps)).toEqual(Array(5).fill(['english 45', 'math 90', 'physics 30']));
    expect(taps).toHaveLength(38);
  });
});

describe('a week with plans', () => {
  beforeEach(() =>
    openWeek({
      plans: [
        buildPlan({ date: '2027-01-04', plannedMinutes: 75, done: true }),
        buildPlan({ date: '2027-01-04', plannedMinutes: 45, subjectId: ENGLISH.id, title: '' }),
        buildPlan({ date: '2027-01-10', title: 'Vectors' }),
        buildPlan({ date: '2027-01-11', title: 'Limits' }),
      ],
      goals: [buildMinutesGoal({ kind: 'weeklyMinutes', targetMinutes: 900 })],
    }),
  );

  it('shows its planned time against the weekly goal', () => {
    expect(screen.getByRole('heading', { name: '3h planned' })).toBeOnTheScreen();
    expect(screen.getByText('Weekly goal 15h')).toBeOnTheScreen();
  });

  it('draws a segment for each subject and for the rest of the goal', () => {
    const [math, english, rest] = screen.getByTestId('planned-time-bar').children;

    expect(math).toHaveStyle({ flexGrow: 135, backgroundColor: MATH.color });
    expect(english).toHaveStyle({ flexGrow: 45, backgroundColor: ENGLISH.color });
    expect(rest).toHaveStyle({ flexGrow: 720 });
  });

  it("names each subject's planned time", () => {
    expect(screen.getByLabelText('Math, 2h 15m')).toBeOnTheScreen();
  });

  it("opens Day Review from a date that is labelled with the day's total", async () => {
    await pressButton('Monday, January 4, 2h planned');

    expect(screen.getByRole('heading', { name: 'Day review' })).toBeOnTheScreen();
  });

  it('shows which plans are done', () => {
    expect(getPlanCheckbox('Integrals')).toBeChecked();
    expect(getPlanCheckbox('English')).not.toBeChecked();
  });

  it('steps to the next week', async () => {
    await pressButton('Next week');

    expect(screen.getByRole('heading', { name: 'Jan 11 – 17' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Limits');
  });
});

describe('the week view', () => {
  it('shows a countdown on its date', async () => {
    await openWeek({ goals: [buildDatedGoal({ targetDate: '2027-01-09' })] });

    expect(screen.getByRole('button', { name: 'Entrance exam, Sat, Jan 9' })).toBeOnTheScreen();
  });

  it("mounts only the first of a day's many plans", async () => {
    await openWeek({ plans: Array.from({ length: 60 }, () => buildPlan()) });

    expect(screen.getAllByRole('checkbox')).toHaveLength(4);
  });

  it('opens Plan Editor from an add button while there is no subject', async () => {
    await openWeek({ subjects: [] });
    await pressButton('Add plan, Saturday, January 9');

    expect(screen.getByRole('button', { name: 'Date, Tomorrow' })).toBeOnTheScreen();
  });

  it('is still selected after a restart', async () => {
    const app = await openWeek();
    await app.restartApp();
    await openTab('Calendar');

    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
  });
});
