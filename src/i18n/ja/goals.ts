import type { Translation } from '../Translation';
import type { en } from '../en';

export const goals: Translation<typeof en.goals> = {
  title: '目標',
  add: '目標を追加',
  empty: '1日・1週間の勉強時間を決めたり、試験までの日数を数えたりできます。',
  countdowns: 'カウントダウン',
  paused: 'お休み中',
  pastDates: '過ぎた日程',
  target: { dailyMinutes: '毎日{{duration}}', weeklyMinutes: '毎週{{duration}}' },
  currentPeriod: { dailyMinutes: '今日', weeklyMinutes: '今週' },
  ofTarget: '/ {{duration}}',
  reached: '目標達成',
  remainingToday: '今日あと{{duration}}',
  remainingPerDay: 'あと{{duration}} · 1日あたり{{dailyDuration}}',
  daysLeft_other: 'あと{{count}}日',
  passed: '終了',
  newTitle: '新しい目標',
  editTitle: '目標を編集',
  editNamed: '{{name}}を編集',
  kind: '目標の種類',
  kinds: { dailyMinutes: '毎日', weeklyMinutes: '毎週', dated: 'カウントダウン' },
  targetLabel: { dailyMinutes: '1日の勉強時間', weeklyMinutes: '1週間の勉強時間' },
  label: '試験やイベントの名前',
  labelPlaceholder: '共通テスト',
  pause: '目標をお休みする',
  pauseHint: 'ホームとグラフに表示しません',
  delete: '目標を削除',
  deleteDialog: {
    title: 'この目標を削除しますか？',
    message: '勉強の記録はそのまま残ります。',
    confirmLabel: '削除',
  },
  errors: {
    dailyMinutes: '1〜1,440分の整数で入力してください。',
    weeklyMinutes: '1〜10,080分の整数で入力してください。',
    duplicate:
      '同じ種類の目標がすでにあります。別の科目を選ぶか、今ある目標を編集・お休みにしてください。',
    labelLength: '名前は1〜40文字で入力してください。',
    targetDate: '今日以降の日付を選んでください。',
  },
};
