import type { Translation } from '../Translation';
import type { en } from '../en';

export const home: Translation<typeof en.home> = {
  todayTotal: '今日の勉強時間：{{duration}}',
  streak: '{{dayCount}}日連続',
  noStreak: '今日から連続記録を始めよう',
  goalRemaining: '今日の目標まであと{{duration}}',
  goalReached: '今日の目標達成',
  addRecord: '＋ 記録',
  lastSevenDays: '直近7日間',
  lastStudied: '最後の勉強は{{date}}',
  openAnalysis: '直近7日間で{{duration}}。分析を開く',
  noGoals: '勉強時間や試験日を設定しよう',
  todayRecords: '今日の記録',
  noRecordsToday: '今日の記録はまだありません。\nまずは10分から。',
  welcomeTitle: '毎日コツコツ',
  welcomeMessage: '勉強を記録すると、科目ごとの積み重ねがグラフになります。',
  firstRecord: '最初の記録をつける',
};
