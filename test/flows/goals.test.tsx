import { screen } from '@testing-library/react-native';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../src/domain/dates/timeUnits';
import { buildSubject, MATH, TODAY, YESTERDAY } from '../builders';
import { buildDatedGoal, buildGoalRule, buildMinutesGoal } from '../builders/goals';
import { buildTest } from '../builders/scores';
import { advanceClock, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';
import { renderWithGoals } from '../steps/goals';

describe('Home', () => {
  it.each([
    [60, "1-day streak · 45m to today's goal"],
    [15, "1-day streak · Today's goal reached"],
  ])('summarises 15 minutes against a daily goal of %i', async (targetMinutes, expectedText) => {
    await renderWithGoals([buildMinutesGoal({ targetMinutes })]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says how much a day a weekly goal still needs', async () => {
    await renderWithGoals([buildMinutesGoal({ kind: 'weeklyMinutes', targetMinutes: 300 })]);

    expect(screen.getByText('4h 45m to go · 1h 35m a day')).toBeOnTheScreen();
  });

  it('asks for nothing on a rest day', async () => {
    const weekdayTargets = [{ weekday: 5, targetMinutes: 0 }];
    await renderWithGoals([buildMinutesGoal({ rules: [buildGoalRule({ weekdayTargets })] })]);

    expect(screen.getByText('No target today')).toBeOnTheScreen();
    expect(screen.queryByText(/reached|to go|today's goal/i)).toBeNull();
  });

  it.each([
    ['2027-02-15', 'Entrance exam in 38 days'],
    ['2027-01-09', 'Entrance exam in 1 day'],
    [TODAY, 'Entrance exam today'],
  ])('shows a countdown to %s in its header as %j', async (targetDate, expectedText) => {
    await renderWithGoals([buildDatedGoal({ targetDate })]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the editor of an upcoming test', async () => {
    await renderApp({ data: { tests: [buildTest({ name: 'Interview', date: '2027-02-15' })] } });
    await pressButton(/^Interview/);

    expect(screen.getByDisplayValue('Interview')).toBeOnTheScreen();
  });

  it('shows a goal and an upcoming test of the same date', async () => {
    const tests = [buildTest({ name: 'Interview', date: '2027-02-15' })];
    await renderApp({ data: { goals: [buildDatedGoal()], tests } });

    expect(screen.getByText('Entrance exam and 1 more in 38 days')).toBeOnTheScreen();
    expect(screen.getByText('Entrance exam ·').parent).toHaveTextContent(/38 days left$/);
    expect(screen.getByText('Interview ·').parent).toHaveTextContent(/38 days left$/);
  });
});

describe('a goal of an archived subject', () => {
  const data = {
    subjects: [{ ...MATH, archived: true }],
    goals: [buildMinutesGoal({ subjectId: MATH.id })],
  };

  it('asks for nothing on Home', async () => {
    await renderApp({ data });

    expect(screen.queryByText('1h to go today')).toBeNull();
  });

  it('is listed apart in Goals', async () => {
    await renderApp({ data });
    await pressButton('Goals');

    expect(screen.getByRole('heading', { name: 'Archived subjects' }).parent).toHaveTextContent(
      /Math · 1h a day/,
    );
  });

  it('applies again when the subject is restored', async () => {
    await renderApp({ data });
    for (const name of ['Settings', 'Subjects', 'Restore Math', 'Back', 'Back']) {
      await pressButton(name);
    }

    expect(screen.getByText('1h to go today')).toBeOnTheScreen();
  });
});

describe('a goal whose subject is archived on Friday and restored on Sunday', () => {
  async function archiveSubject() {
    await renderApp({
      data: { subjects: [MATH], goals: [buildMinutesGoal({ subjectId: MATH.id })] },
    });
    for (const name of [
      'Settings',
      'Subjects',
      'Edit Math',
      'Archive subject',
      'Archive',
      'Back',
      'Back',
    ]) {
      await pressButton(name);
    }
  }

  async function restoreSubject() {
    jest.setSystemTime(Date.now() + 2 * MINUTES_PER_DAY * MS_PER_MINUTE);
    await advanceClock(MS_PER_MINUTE);
    for (const name of ['Settings', 'Subjects', 'Restore Math', 'Back', 'Back', 'Goals']) {
      await pressButton(name);
    }
  }

  const listDaysWithoutTarget = () =>
    screen
      .getAllByRole('progressbar', { name: /No target$/ })
      .map(ring => ring.props['aria-label']);
  const EXPECTED_DAYS = ['Jan 8, 0m, No target', 'Jan 9, 0m, No target'];

  it('has no target on Friday and Saturday', async () => {
    await archiveSubject();
    await restoreSubject();

    expect(listDaysWithoutTarget()).toEqual(EXPECTED_DAYS);
  });

  it('stays suspended after an edit', async () => {
    await archiveSubject();
    await pressButton('Goals');
    await pressButton('Math · 1h a day');
    await selectOption('2h');
    await pressButton('Save');
    await pressButton('Back');
    await restoreSubject();

    expect(listDaysWithoutTarget()).toEqual(EXPECTED_DAYS);
  });
});

describe('with 100 goals and 60 subjects', () => {
  const subjects = Array.from({ length: 60 }, (_, order) =>
    buildSubject({ id: `subject-${order}`, name: `Subject ${order}`, order }),
  );
  const goals = subjects
    .slice(0, 50)
    .flatMap(({ id }) =>
      ['dailyMinutes', 'weeklyMinutes'].map(kind => buildMinutesGoal({ kind, subjectId: id })),
    );
  const countMeters = () => screen.getAllByRole('progressbar', { name: /^Subject/ }).length;

  it('Home mounts five', async () => {
    await renderApp({ data: { subjects, goals } });

    expect(countMeters()).toBe(5);
  });

  it('Home mounts ten more on request', async () => {
    await renderApp({ data: { subjects, goals } });
    await pressButton('Show 10 more');

    expect(countMeters()).toBe(15);
  });

  it('Goals mounts five', async () => {
    await renderApp({ data: { subjects, goals } });
    await pressButton('Goals');

    expect(countMeters()).toBe(5);
  });
});

describe('a countdown', () => {
  it.each([
    ['2027-01-09', /^Entrance exam · 1 day left/],
    [TODAY, /^Entrance exam · Today/],
    [YESTERDAY, /^Entrance exam · Date passed/],
  ])('to %s reads %s', async (targetDate, expectedText) => {
    await renderWithGoals([buildDatedGoal({ targetDate })]);
    await pressButton('Goals');

    expect(screen.getByRole('button', { name: /^Entrance exam/ })).toHaveTextContent(expectedText);
  });
});
