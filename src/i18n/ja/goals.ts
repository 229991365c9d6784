import type { Translation } from '../Translation';
import type { en } from '../en';
import { preventLineBreaks } from './lineBreaks';

export const goals: Translation<typeof en.goals> = {
  title: '目標',
  add: '目標を追加',
  empty: '1日・1週間の勉強時間を決めたり、試験までの日数を数えたりできます。',
  countdowns: 'カウントダウン',
  paused: '休止中',
  suspended: 'アーカイブした科目',
  suspendedHint: '科目を元に戻すと、目標も再開します。',
  pastDates: '過ぎた日程',
  target: { dailyMinutes: '毎日{{duration}}', weeklyMinutes: '毎週{{duration}}' },
  currentPeriod: {
    dailyMinutes: preventLineBreaks('今日'),
    weeklyMinutes: preventLineBreaks('今週'),
  },
  ofTarget: '/ {{duration}}',
  reached: '目標達成',
  noTarget: '目標なし',
  noTargetToday: '今日は目標なし',
  restDay: 'お休み',
  remainingToday: '今日あと{{duration}}',
  remainingPerDay: 'あと{{duration}} · 1日あたり{{dailyDuration}}',
  daysLeft_other: 'あと{{count}}日',
  passed: '終了',
  nearest: {
    several: '{{label}}ほか{{otherCount}}件',
    beforeDays: '{{label}}まで',
    days_other: preventLineBreaks('あと{{count}}日'),
    beforeToday: '{{label}}は',
    today: preventLineBreaks('今日'),
  },
  newTitle: '新しい目標',
  editTitle: '目標を編集',
  editNamed: '{{name}}を編集',
  kind: '目標の種類',
  kinds: { dailyMinutes: '毎日', weeklyMinutes: '毎週', dated: 'カウントダウン' },
  targetLabel: { dailyMinutes: '1日の勉強時間', weeklyMinutes: '1週間の勉強時間' },
  weekdayTargets: {
    title: '曜日ごとに変える',
    hint: 'お休みの日は0を入力',
    inputLabel: '{{weekday}}の勉強時間（分）',
    summary: '{{weekdays}}：{{target}}',
  },
  changeHint: {
    dailyMinutes: '変更は今日から反映されます。昨日までの結果は変わりません。',
    weeklyMinutes: '変更は今週から反映されます。先週までの結果は変わりません。',
  },
  replacementHint:
    '今日から新しい目標として始めます。今の目標は休止し、これまでの分はグラフに残ります。',
  label: '試験やイベントの名前',
  labelPlaceholder: '例：共通テスト',
  pause: 'この目標を休止',
  pauseHint: 'ホームに表示しません',
  delete: '目標を削除',
  deleteDialog: {
    title: 'この目標を削除しますか？',
    message: '過去の分も含めて、ホームとグラフから消えます。勉強の記録はそのまま残ります。',
    confirmLabel: '削除',
  },
  errors: {
    targetRequired: '目標の時間を入力してください。',
    dailyMinutes: '1〜1,440分の整数で入力してください。',
    weeklyMinutes: '1〜10,080分の整数で入力してください。',
    weekdayMinutes: '0〜1,440分の整数で入力してください。',
    duplicate:
      '同じ種類の目標がすでにあります。別の科目を選ぶか、今ある目標を編集または休止してください。',
    labelLength: '名前は1〜40文字で入力してください。',
    targetDate: '今日以降の日付を選んでください。',
  },
};
