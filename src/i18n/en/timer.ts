export const timer = {
  mode: 'Timer mode',
  modes: { stopwatch: 'Stopwatch', pomodoro: 'Pomodoro' },
  start: 'Start',
  startSubject: 'Start timer for {{name}}',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  openTimer: 'Open timer',

  targetTitle: 'What are you studying?',
  chooseSubject: 'Choose a subject',
  noBook: 'No book',

  progress: 'Timer progress',
  phases: {
    finished: 'Finished',
    countdown: 'Countdown',
    focus: 'Focus {{cycleNumber}} of {{cycleCount}}',
    break: 'Break {{cycleNumber}} of {{breakCount}}',
  },
  paused: 'Paused',
  focused: '{{duration}} focused',
  plannedFocus: '{{duration}} of focus',
  ready: 'Ready when you are',
  startedAt: 'Started at {{time}}',

  pomodoro: {
    focusMinutes: 'Focus',
    breakMinutes: 'Break',
    cycleCount: 'Cycles',
    valueWithUnit: '{{value}} {{unit}}',
    decrease: 'One less',
    increase: 'One more',
    sessionHint: 'For this session only. Set your defaults in Settings.',
    defaultsHint:
      "Each Pomodoro starts with these. There's no break after the last cycle, so one cycle is a countdown for a past paper.",
  },

  settingsTitle: 'Pomodoro timer',
  silent: 'Silent',
  silentHint: 'Vibration only, screen stays on',
  vibration: 'Vibration',
  vibrationPatterns: { long: 'Long', double: 'Double', pulse: 'Pulse' },

  saved: 'Logged {{duration}} of {{name}}',
  tooShort: 'That was under a minute, so nothing was recorded.',
  alreadyStarted: 'A timer is already going. Stop it to start another.',
  unsavedResult: 'Save or discard your last timed session first.',
  longSession: 'The stopwatch ran for {{duration}}. Check the duration before you save.',
  discardDialog: {
    title: 'Discard this session?',
    message: "The time you just measured won't be recorded.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep it',
  },

  permissionDenied:
    'Notifications are off, so the timer can only alert you while Kotsulog is open. Your time still counts.',
  inexactAlarms: 'Alerts can come late while Kotsulog is closed or the screen is off.',
  allowExactAlarms: 'Allow alarms',

  alerts: {
    breakTitle: 'Time for a break',
    breakBody: 'Focus {{cycleNumber}} of {{cycleCount}} is done. Rest for {{duration}}.',
    focusTitle: 'Back to focus',
    focusBody: 'Focus {{cycleNumber}} of {{cycleCount}} starts now: {{duration}}.',
    finishedTitle: "Time's up",
    finishedBody: 'You focused for {{duration}}. Open Kotsulog to save it.',
  },
  /** Names in Android's notification settings. */
  channels: { sound: 'Timer ({{pattern}})', silent: 'Silent timer ({{pattern}})' },
};
