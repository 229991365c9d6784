export const reminders = {
  title: 'Reminders',
  daily: 'Daily reminder',
  time: 'Reminder time',
  permissionDenied: 'Notifications are off for Kotsulog. Turn them on to get reminders.',
  dailyTitle: 'Time to study',
  dailyBody: 'A little every day adds up.',
  planBody: '{{subject}} at {{time}}, for {{duration}}',
  /** Names in Android's notification settings. */
  channels: { sound: 'Reminders', silent: 'Silent reminders' },
};
