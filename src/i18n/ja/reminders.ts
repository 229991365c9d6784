import type { Translation } from '../Translation';
import type { en } from '../en';

export const reminders: Translation<typeof en.reminders> = {
  title: 'リマインダー',
  daily: '毎日のリマインダー',
  time: '通知する時刻',
  permissionDenied:
    'Kotsulogの通知がオフになっています。リマインダーを受け取るにはオンにしてください。',
  dailyTitle: '勉強の時間です',
  dailyBody: '今日もコツコツ積み上げましょう。',
  planBody: '{{time}}から{{subject}}を{{duration}}',
  channels: { sound: 'リマインダー', silent: 'リマインダー（サイレント）' },
};
