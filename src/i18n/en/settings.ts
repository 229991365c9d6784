export const settings = {
  title: 'Settings',
  study: 'Study',
  goals: 'Goals',
  display: 'Display',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'System', en: 'English', ja: '日本語' },
  weekStartsOn: 'First day of the week',
  dayStartsAt: 'Day starts at',
  dayStartsAtHint:
    'Study before this time counts toward the day before. Records you already saved stay where they are.',
  remindersLater: 'Reminders for plans at {{times}} will come a day later.',
  remindersEarlier: 'Reminders for plans at {{times}} will come a day earlier.',
  midnight: 'Midnight',
};
