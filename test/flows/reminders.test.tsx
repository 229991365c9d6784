import { act, screen } from '@testing-library/react-native';
import { MATH, TODAY } from '../builders';
import { buildPlan, buildPlanSeries } from '../builders/plans';
import { buildTimerSession, getMinuteTimestamp } from '../builders/timer';
import {
  advanceClock,
  openTab,
  pressButton,
  pressControl,
  selectRowOption,
  selectRowTime,
} from '../interactions';
import { renderAppWithPlus } from '../steps/plus';
import { openSettings, toggleReminder } from '../steps/reminders';
import { renderTimerApp, startPomodoro } from '../steps/timer';

const ENABLED = { settings: { reminderEnabled: true } };
const PLAN_REMINDER = { startTime: '18:00', reminderOffsetMin: 10 };

const toTimestamp = localDateTime => new Date(localDateTime).getTime();

function renderWithPlans(data) {
  return renderAppWithPlus({ data: { subjects: [MATH], ...data } });
}

async function pressNotification({ services }, topic) {
  await act(async () => services.notifier.pressNotification(topic));
  await advanceClock(0);
}

describe('the daily reminder', () => {
  it('repeats daily from the selected time', async () => {
    const { services } = await openSettings();
    await toggleReminder();
    await selectRowTime('Reminder time', '20:30');

    expect(services.notifier.listPending()).toMatchObject([
      { title: 'Time to study', fireAtMs: toTimestamp(`${TODAY}T20:30`), repeatsDaily: true },
    ]);
  });

  it('is cancelled when it is turned off', async () => {
    const { services } = await openSettings(ENABLED);
    await toggleReminder();

    expect(services.notifier.listPending()).toEqual([]);
  });

  it('returns to its wall-clock time on resume after a DST change', async () => {
    const app = await renderTimerApp({ ...ENABLED, now: '2027-03-12T12:00' });
    await app.resumeApp('2027-03-15T12:00');

    expect(app.services.notifier.listPending()).toMatchObject([
      { fireAtMs: toTimestamp('2027-03-15T19:00') },
    ]);
  });

  it('follows a change of language', async () => {
    const { services } = await openSettings(ENABLED);
    await selectRowOption('Language', '日本語');

    expect(services.notifier.listPending()).toMatchObject([{ title: '勉強の時間です' }]);
  });

  it('warns when the permission is revoked while it is on', async () => {
    const app = await openSettings(ENABLED);
    app.services.notifier.permission = 'denied';
    await app.resumeApp();

    expect(screen.getByText(/^Notifications are off for Kotsulog/)).toBeOnTheScreen();
  });
});

describe('plan reminders', () => {
  it('name the plan and fire before its start', async () => {
    const { services } = await renderWithPlans({ plans: [buildPlan(PLAN_REMINDER)] });

    expect(services.notifier.listPending()).toMatchObject([
      {
        title: 'Integrals',
        body: 'Math at 18:00, for 1h',
        fireAtMs: toTimestamp(`${TODAY}T17:50`),
      },
    ]);
  });

  it('of three daily series leave room among 50 for the timer and the daily reminder', async () => {
    const { services } = await renderWithPlans({
      planSeries: ['first', 'second', 'third'].map(id => buildPlanSeries({ id, ...PLAN_REMINDER })),
      settings: { reminderEnabled: true, timerMode: 'pomodoro' },
    });
    await pressButton('Start timer for Math');

    const kinds = services.notifier.listPending().map(({ topic }) => topic.kind);
    expect(kinds.sort()).toEqual([
      'dailyReminder',
      ...Array(42).fill('planReminder'),
      ...Array(7).fill('timer'),
    ]);
  });

  it('are cancelled when the plan is marked done', async () => {
    const { services } = await renderWithPlans({ plans: [buildPlan(PLAN_REMINDER)] });
    await pressControl('checkbox', 'Integrals');

    expect(services.notifier.listPending()).toEqual([]);
  });

  it('are cancelled when the plan is deleted', async () => {
    const { services } = await renderWithPlans({ plans: [buildPlan(PLAN_REMINDER)] });
    await pressButton(/^Integrals/);
    await pressButton('Delete plan');
    await pressButton('Delete');

    expect(services.notifier.listPending()).toEqual([]);
  });

  it('stop when Plus lapses', async () => {
    const app = await renderWithPlans({ planSeries: [buildPlanSeries(PLAN_REMINDER)] });
    app.services.billing.entitlement = 'free';
    await app.resumeApp();

    expect(app.services.notifier.listPending()).toEqual([]);
  });
});

describe('a plan reminder whose time has passed', () => {
  const listFireTimes = ({ services }) =>
    services.notifier
      .listPending()
      .map(({ fireAtMs }) => fireAtMs)
      .sort();

  async function enterImminentPlan() {
    const app = await renderWithPlans({});
    await pressButton('Plan today');
    await selectRowTime('Start time', '12:05');
    await pressControl('switch', 'Reminder');
    return app;
  }

  it('says so in the editor', async () => {
    await enterImminentPlan();

    expect(
      screen.getByText("That reminder time has passed, so you'll be reminded at the start, 12:05."),
    ).toBeOnTheScreen();
  });

  it("fires at the plan's start", async () => {
    const app = await enterImminentPlan();
    await pressButton('Save');

    expect(listFireTimes(app)).toEqual([toTimestamp(`${TODAY}T12:05`)]);
  });

  it('keeps its offset on the later days of a series', async () => {
    const app = await enterImminentPlan();
    await pressControl('switch', 'Repeat');
    await pressButton('Save');

    expect(listFireTimes(app).slice(0, 2)).toEqual([
      toTimestamp(`${TODAY}T12:05`),
      toTimestamp('2027-01-09T11:55'),
    ]);
  });

  it('does not fire again after an edit of another field', async () => {
    const app = await renderWithPlans({
      plans: [buildPlan({ ...PLAN_REMINDER, startTime: '12:05' })],
    });
    await pressButton(/^Integrals,/);
    await pressControl('radio', '90 minutes');
    await pressButton('Save');

    expect(listFireTimes(app)).toEqual([]);
  });
});

describe("a day start that moves a 05:30 plan's reminder", () => {
  const MESSAGE = 'Reminders for plans at 05:30 will come a day later.';

  beforeEach(async () => {
    await renderWithPlans({
      plans: [buildPlan({ ...PLAN_REMINDER, date: '2027-01-09', startTime: '05:30' })],
    });
    await pressButton('Settings');
    await pressButton(/^Day starts at,/);
  });

  it('says so before it is selected', () => {
    expect(screen.getByRole('radio', { name: '06:00' })).toHaveTextContent(MESSAGE, {
      exact: false,
    });
  });

  it('says so after it is selected', async () => {
    await pressControl('radio', '06:00');

    expect(screen.getByRole('alert', { name: MESSAGE })).toBeOnTheScreen();
  });
});

describe('a press on a notification', () => {
  it.each([
    ['timer', 'Timer'],
    ['dailyReminder', 'Home'],
  ])('of kind %s opens the %s tab', async (kind, tabName) => {
    const app = await renderTimerApp();
    await openTab('Tests');
    await pressNotification(app, { kind });

    expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  });

  it("of a plan opens the Day Review of the plan's date", async () => {
    const plan = buildPlan({ ...PLAN_REMINDER, date: '2027-01-12' });
    const app = await renderWithPlans({ plans: [plan] });
    await pressNotification(app, app.services.notifier.listPending()[0].topic);

    expect(screen.getByRole('heading', { name: 'Day plan' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Integrals' })).toBeOnTheScreen();
  });

  it('opens its screen when it launches the app', async () => {
    const app = await renderTimerApp({ timerSession: buildTimerSession() });
    app.services.notifier.launchTopic = { kind: 'timer' };
    await app.restartApp(getMinuteTimestamp(26));

    expect(screen.getByRole('timer')).toHaveTextContent('04:00');
  });

  it('does not ask to discard the result of a finished Pomodoro', async () => {
    const app = await startPomodoro();
    await app.resumeApp(getMinuteTimestamp(56));
    await pressNotification(app, { kind: 'timer' });

    expect(screen.queryByText('Discard this session?')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('50');
  });
});
