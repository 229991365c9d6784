import type { Translation } from '../Translation';
import type { en } from '../en';

export const home: Translation<typeof en.home> = {
  todayTotal: '今日の勉強時間：{{duration}}',
  streak: '{{dayCount}}日連続',
  noStreak: '今日から連続記録を始めよう',
  addRecord: '＋ 記録',
  analysis: '分析',
  history: '履歴',
  lastSevenDays: '直近7日間',
  todayRecords: '今日の記録',
  noRecordsToday: '今日の記録はまだありません。まずは10分から。',
  welcomeTitle: '毎日コツコツ',
  welcomeMessage: '勉強を記録すると、科目ごとの積み重ねがグラフになります。',
  firstRecord: '最初の記録をつける',
};
