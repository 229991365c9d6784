import type { Translation } from '../Translation';
import type { en } from '../en';

export const records: Translation<typeof en.records> = {
  newTitle: '勉強を記録',
  editTitle: '記録を編集',
  note: 'メモ',
  notePlaceholder: '何を勉強しましたか？',
  delete: '記録を削除',
  deleteDialog: {
    title: 'この記録を削除しますか？',
    message: '合計時間のほか、ひも付いた参考書や予定の進捗からも差し引かれます。',
    confirmLabel: '削除',
  },
  night: '{{date}}の深夜\n（{{nextDate}}未明）',
  overlap: '{{time}}から{{duration}}の{{name}}の記録と重なっています。このまま保存できます。',
  dayLimit: '1日は24時間までです。\nこの日の残りは{{duration}}です。',
  dayFull: 'この日は24時間分を記録済みです。',
  errors: {
    futureStart: '開始時刻は現在より前にしてください。',
    futureDate: '今日以前の日付を選んでください。',
    minutesRange: '1〜1,440分の整数で入力してください。',
    noteLength: 'メモは500文字以内で入力してください。',
  },
};
