import type { Translation } from '../Translation';
import type { en } from '../en';

export const history: Translation<typeof en.history> = {
  title: '履歴',
  search: 'メモを検索',
  searchPlaceholder: 'メモ・科目・参考書を検索',
  clearSearch: '検索をクリア',
  book: '参考書',
  allBooks: 'すべての参考書',
  totalTime: '勉強時間',
  recordCount: '記録数',
  logAgain: 'もう一度記録：{{name}}、{{duration}}',
  loggedAgain: '{{duration}}の{{name}}を今日の記録に追加しました。',
  empty: '記録した勉強が、日ごとにここに並びます。',
  addRecord: '記録を追加',
  noMatches: '条件に合う記録はありません。',
  clearFilters: 'すべての記録を表示',
};
