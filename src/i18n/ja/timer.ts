import type { Translation } from '../Translation';
import type { en } from '../en';

export const timer: Translation<typeof en.timer> = {
  mode: 'タイマーの種類',
  modes: { stopwatch: 'ストップウォッチ', pomodoro: 'ポモドーロ' },
  start: 'スタート',
  startSubject: '{{name}}のタイマーをスタート',
  pause: '一時停止',
  resume: '再開',
  stop: '終了',
  openTimer: 'タイマーを開く',

  targetTitle: '何を勉強しますか？',
  chooseSubject: '科目を選ぶ',
  noBook: '参考書なし',
  correctionTitle: '計測中の内容を修正',
  correctionHint:
    'ここまでの時間も、選んだ科目の記録になります。次の勉強に移るときは「切り替える」を使ってください。',
  progressRemoval: 'この計測中に記録した「{{title}}」の進捗は取り消されます。',

  suggestions: {
    idleTitle: '次の勉強',
    switchTitle: '切り替える',
    switchHint: 'ここまでを記録します',
    switchTo: '{{name}}に切り替える',
    unitsToGo: 'あと{{units}}',
    plannedAt: '{{time}}の予定',
    plannedDuration: '{{duration}}の予定',
  },
  switch: '切り替える',

  progress: 'タイマーの進み具合',
  phases: {
    finished: '終了',
    countdown: 'カウントダウン',
    focus: '集中 {{cycleNumber}}/{{cycleCount}}',
    break: '休憩 {{cycleNumber}}/{{breakCount}}',
  },
  paused: '一時停止中',
  focused: '{{duration}}集中',
  plannedFocus: '集中は合計{{duration}}',
  ready: 'いつでもどうぞ',
  todayTotal: '今日 {{duration}}',
  startedAt: '{{time}}に開始',
  startHint: '開始時刻を変更します',
  startTooLate: '開始時刻は{{time}}以前にしてください。',
  startOverlap: '{{name}}の記録と時間が重なっています。',
  editRecord: '記録を編集',
  extendFocus: '{{minutes}}分延長',
  skipBreak: '休憩をスキップ',

  pomodoro: {
    focusMinutes: '集中',
    breakMinutes: '休憩',
    cycleCount: 'セット数',
    valueWithUnit: '{{value}}{{unit}}',
    decrease: '1減らす',
    increase: '1増やす',
    sessionHint: '次の1回だけの設定です。いつもの値は「設定」で変えられます。',
    defaultsHint:
      'ポモドーロはこの設定で始まります。最後のセットの後に休憩はないので、1セットなら過去問用のカウントダウンになります。',
  },

  settingsTitle: 'ポモドーロタイマー',
  silent: 'サイレント',
  silentHint: 'バイブのみ・画面は点灯',
  vibration: 'バイブレーション',
  vibrationPatterns: { long: '長め', double: '2回', pulse: '小刻み' },

  saved: '{{duration}}の{{name}}を記録しました。',
  tooShort: '1分未満だったので、記録しませんでした。',
  alreadyStarted: 'すでに計測中です。',
  unsavedResult: '先に、前回計った時間を保存するか破棄してください。',
  longSession:
    'ストップウォッチが{{duration}}動いていました。保存する前に勉強時間を確認してください。',
  resumeSession: 'タイマーを再開',
  resumeDialog: {
    title: 'タイマーを再開しますか？',
    message: '計った時間は残りますが、ここで変更した内容は保存されません。',
    confirmLabel: '再開する',
    cancelLabel: '編集を続ける',
  },
  discardDialog: {
    title: '計った時間を破棄しますか？',
    message: '今回の勉強は記録されません。',
    confirmLabel: '破棄する',
    cancelLabel: '残す',
  },

  permissionDenied:
    '通知がオフのため、お知らせできるのはKotsulogを開いている間だけです。時間はそのまま計測されます。',
  inexactAlarms: 'Kotsulogを閉じている間や画面オフの間は、お知らせが遅れることがあります。',
  allowExactAlarms: 'アラームを許可する',
  ringerMuted:
    '端末がミュートのため、振動するのはKotsulogを開いている間だけです。閉じている間も知らせるには、端末をバイブレーションモードにしてください。',

  alerts: {
    breakTitle: '休憩の時間です',
    breakBody: '集中 {{cycleNumber}}/{{cycleCount}} が終わりました。{{duration}}休みましょう。',
    focusTitle: '集中の時間です',
    focusBody: '集中 {{cycleNumber}}/{{cycleCount}}（{{duration}}）を始めましょう。',
    finishedTitle: '終了です。おつかれさま！',
    finishedBody: '{{duration}}集中しました。Kotsulogを開いて記録しましょう。',
    checkTitle: 'まだ勉強中ですか？',
    checkBody: 'ストップウォッチが{{duration}}動いています。',
  },
  statusUntil: '{{name}}（{{time}}まで）',
  channels: {
    sound: 'タイマー（{{pattern}}）',
    silent: 'サイレントタイマー（{{pattern}}）',
    status: '計測中のタイマー',
  },
};
