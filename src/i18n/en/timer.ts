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
  correctionTitle: 'Correct this session',
  correctionHint:
    'All the time so far goes to what you choose here. To move on to something else, use “Switch to”.',
  progressRemoval: 'This removes the progress that you logged in {{title}} during this session.',

  suggestions: {
    idleTitle: 'Up next',
    switchTitle: 'Switch to',
    switchHint: 'Saves this session',
    switchTo: 'Switch to {{name}}',
    unitsToGo: '{{units}} to go',
    plannedAt: 'Planned for {{time}}',
    plannedDuration: '{{duration}} planned',
  },
  switch: 'Switch',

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
  todayTotal: '{{duration}} today',
  startedAt: 'Started at {{time}}',
  startHint: 'Changes the start time',
  startTooLate: 'Choose a start time of {{time}} or earlier.',
  startOverlap: 'This session now overlaps your {{name}} record.',
  editRecord: 'Edit it',
  extendFocus: 'Add {{minutes}} minutes',
  skipBreak: 'Skip break',

  pomodoro: {
    focusMinutes: 'Focus',
    breakMinutes: 'Break',
    cycleCount: 'Cycles',
    valueWithUnit: '{{value}} {{unit}}',
    decrease: 'One less',
    increase: 'One more',
    sessionHint: 'For your next session only. Set your defaults in Settings.',
    defaultsHint:
      "Each Pomodoro starts with these. There's no break after the last cycle, so one cycle is a countdown for a past paper.",
  },

  settingsTitle: 'Pomodoro timer',
  silent: 'Silent',
  silentHint: 'Vibration only, screen\u00A0stays\u00A0on',
  vibration: 'Vibration',
  vibrationPatterns: { long: 'Long', double: 'Double', pulse: 'Pulse' },

  saved: 'Logged {{duration}} of {{name}}',
  tooShort: 'That was under a minute, so nothing was recorded.',
  alreadyStarted: 'A timer is already going.',
  unsavedResult: 'Save or discard your last timed session first.',
  longSession: 'The stopwatch ran for {{duration}}. Check the duration before you save.',
  resumeSession: 'Resume timer',
  resumeDialog: {
    title: 'Resume the timer?',
    message: "Your time is kept, but what you changed here won't be saved.",
    confirmLabel: 'Resume',
    cancelLabel: 'Keep editing',
  },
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
  ringerMuted:
    'Your phone is muted, so it vibrates only while Kotsulog is open. Alerts in the background need Vibrate mode.',

  alerts: {
    breakTitle: 'Time for a break',
    breakBody: 'Focus {{cycleNumber}} of {{cycleCount}} is done. Rest for {{duration}}.',
    focusTitle: 'Back to focus',
    focusBody: 'Focus {{cycleNumber}} of {{cycleCount}} starts now: {{duration}}.',
    finishedTitle: "Time's up",
    finishedBody: 'You focused for {{duration}}. Open Kotsulog to save it.',
    checkTitle: 'Still studying?',
    checkBody: 'The stopwatch has been running for {{duration}}.',
  },
  statusUntil: '{{name}} until {{time}}',
  /** Names in Android's notification settings. */
  channels: {
    sound: 'Timer ({{pattern}})',
    silent: 'Silent timer ({{pattern}})',
    status: 'Running timer',
  },
};
