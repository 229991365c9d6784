import type { Translation } from '../Translation';
import type { en } from '../en';

export const settings: Translation<typeof en.settings> = {
  title: '設定',
  study: '勉強',
  goals: '目標',
  display: '表示',
  appearance: '外観',
  appearances: { system: '端末の設定', light: 'ライト', dark: 'ダーク' },
  language: '言語',
  languages: { system: '端末の設定', en: 'English', ja: '日本語' },
  weekStartsOn: '週の始まり',
  dayStartsAt: '1日の始まり',
  dayStartsAtHint:
    'この時刻より前の勉強は前日分として数えます。保存済みの記録の日付は変わりません。',
  remindersLater: 'リマインダーが1日遅くなります。\n対象の予定：{{times}}',
  remindersEarlier: 'リマインダーが1日早くなります。\n対象の予定：{{times}}',
  midnight: '午前0時',
};
