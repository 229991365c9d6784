export const home = {
  todayTotal: 'Studied today: {{duration}}',
  streak: '{{dayCount}}-day streak',
  noStreak: 'Study today to start a streak',
  addRecord: '+ Record',
  analysis: 'Analysis',
  history: 'History',
  lastSevenDays: 'Last 7 days',
  todayRecords: "Today's records",
  noRecordsToday: 'Nothing yet today. Even ten minutes counts.',
  welcomeTitle: 'A little every day',
  welcomeMessage: 'Log what you study and watch it stack up, subject by subject.',
  firstRecord: 'Log your first session',
};
