export const analysis = {
  title: 'Analysis',
  period: 'Period',
  periods: { week: 'Week', month: 'Month', year: 'Year', all: 'All' },
  previous: { week: 'Previous week', month: 'Previous month', year: 'Previous year' },
  next: { week: 'Next week', month: 'Next month', year: 'Next year' },
  dateRange: '{{startDate}} – {{endDate}}',
};
