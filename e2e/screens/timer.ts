import { clickButtons, getControl, openTab } from '../preview';

async function openPomodoro(page) {
  await openTab(page, 'Timer');
  await getControl(page, 'radio', 'Pomodoro').click();
}

/** `duration` is `mm:ss` or `hh:mm:ss`. */
async function runPomodoro(page, duration) {
  await openPomodoro(page);
  await clickButtons(page, 'Start');
  await page.clock.fastForward(duration);
}

async function runStopwatch(page, duration) {
  await clickButtons(page, 'Start timer for Math');
  await page.clock.fastForward(duration);
}

function denyNotifications(page) {
  return page.evaluate(() =>
    window.previewServices.notifier.updateStatus({ permission: 'denied' }),
  );
}

const SAMPLE_STATES = {
  'timer-pomodoro': openPomodoro,
  'timer-stopwatch': page => runStopwatch(page, '50:00'),
  'timer-focus': page => runPomodoro(page, '36:56'),
  'timer-switched': async page => {
    await runStopwatch(page, '50:00');
    await clickButtons(page, /^Switch to /);
  },
  'timer-correction-sheet': async page => {
    await runStopwatch(page, '50:00');
    await clickButtons(page, /^Subject,/);
  },
  'timer-muted': async page => {
    await page.evaluate(() => {
      window.previewServices.haptics.isMuted = true;
    });
    await runPomodoro(page, '05:00');
  },
  'timer-result': async page => {
    await runStopwatch(page, '40:00');
    await clickButtons(page, 'Stop');
  },
  'timer-break': page => runPomodoro(page, '27:00'),
  'timer-subject-sheet': async page => {
    await openTab(page, 'Timer');
    await clickButtons(page, /^Subject,/);
  },
  'timer-length-sheet': async page => {
    await openPomodoro(page);
    await clickButtons(page, 'Focus, 25 min');
  },
  'timer-paused': async page => {
    await runStopwatch(page, '01:18:04');
    await clickButtons(page, 'Pause');
  },
  'timer-denied': async page => {
    await denyNotifications(page);
    await runPomodoro(page, '05:00');
  },
  'timer-bar': async page => {
    await runPomodoro(page, '36:56');
    await openTab(page, 'Home');
  },
  'timer-long-result': async page => {
    await runStopwatch(page, '07:10:00');
    await clickButtons(page, 'Stop');
  },
  'timer-saved': async page => {
    await runStopwatch(page, '40:00');
    await clickButtons(page, 'Stop', 'Save');
  },
  'reminder-denied': async page => {
    await denyNotifications(page);
    await clickButtons(page, 'Settings');
    await getControl(page, 'switch', 'Daily reminder').click();
  },
};

export const timerScreens = [
  { name: 'timer', navigate: page => openTab(page, 'Timer') },
  ...Object.entries(SAMPLE_STATES).map(([name, navigate]) => ({
    name,
    dataSets: ['sample'],
    navigate,
  })),
];
