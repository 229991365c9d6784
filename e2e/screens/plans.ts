import { clickButtons, getControl, openTab } from '../preview';

const SERIES_ROW = /^Integration practice,/;
const PLUS_SAMPLE = { dataSets: ['sample'], query: { tier: 'plus' } };

async function openFromCalendar(page, ...buttonNames) {
  await openTab(page, 'Calendar');
  await clickButtons(page, ...buttonNames);
}

async function openWeek(page, ...buttonNames) {
  await openTab(page, 'Calendar');
  await getControl(page, 'radio', 'Week').click();
  await clickButtons(page, ...buttonNames);
}

export const planScreens = [
  { name: 'calendar', navigate: page => openFromCalendar(page) },
  {
    name: 'calendar-previous-month',
    dataSets: ['small'],
    navigate: page => openFromCalendar(page, 'Previous month'),
  },
  {
    name: 'calendar-countdown',
    dataSets: ['sample'],
    navigate: page => openFromCalendar(page, 'Next month'),
  },
  { name: 'week', navigate: page => openWeek(page) },
  {
    name: 'week-goal',
    dataSets: ['sample'],
    async navigate(page) {
      await clickButtons(page, 'Settings', 'Goals', 'Add goal');
      await getControl(page, 'radio', 'Weekly').click();
      await getControl(page, 'radio', '20h').click();
      await clickButtons(page, 'Save', 'Back', 'Back');
      await openWeek(page);
    },
  },
  {
    name: 'week-countdown',
    dataSets: ['sample'],
    navigate: page => openWeek(page, ...Array(6).fill('Next week')),
  },
  {
    name: 'week-quick-add',
    dataSets: ['sample'],
    async navigate(page) {
      await openWeek(page, 'Add plan, Saturday, January 9');
      await getControl(page, 'checkbox', /^Mechanics review,/).click();
    },
  },
  { name: 'day-review', navigate: page => openFromCalendar(page, /^Friday, January 8/) },
  {
    name: 'day-review-future',
    dataSets: ['sample'],
    navigate: page => openFromCalendar(page, /^Friday, January 15/),
  },
  { name: 'plan-editor', navigate: page => openFromCalendar(page, 'Add plan') },
  {
    name: 'plan-editor-errors',
    ...PLUS_SAMPLE,
    async navigate(page) {
      await openFromCalendar(page, 'Add plan');
      await getControl(page, 'switch', 'Repeat').click();
      await getControl(page, 'radio', 'Weekly').click();
      await getControl(page, 'checkbox', 'Friday').click();
      await getControl(page, 'switch', 'Reminder').click();
      await clickButtons(page, 'Save');
    },
  },
  {
    name: 'plan-editor-until-error',
    ...PLUS_SAMPLE,
    async navigate(page) {
      await clickButtons(page, SERIES_ROW, /^Until,/);
      await getControl(page, 'radio', 'Friday, January 8').click();
      await getControl(page, 'checkbox', 'Friday').click();
      await clickButtons(page, 'Save');
    },
  },
  {
    name: 'plan-editor-date-error',
    ...PLUS_SAMPLE,
    async navigate(page) {
      await clickButtons(page, SERIES_ROW, /^Date,/);
      await getControl(page, 'radio', 'Sunday, January 10').click();
      await getControl(page, 'switch', 'Repeat').click();
      await clickButtons(page, 'Save');
    },
  },
  { name: 'plan-editor-series', ...PLUS_SAMPLE, navigate: page => clickButtons(page, SERIES_ROW) },
  {
    name: 'plan-editor-lapsed',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, SERIES_ROW),
  },
  {
    name: 'plan-edit-dialog',
    ...PLUS_SAMPLE,
    async navigate(page) {
      await clickButtons(page, SERIES_ROW);
      await getControl(page, 'checkbox', 'Monday').click();
      await clickButtons(page, 'Save');
    },
  },
  {
    name: 'plan-delete-dialog',
    ...PLUS_SAMPLE,
    navigate: page => clickButtons(page, SERIES_ROW, 'Delete plan'),
  },
  {
    name: 'plan-link-sheet',
    dataSets: ['sample'],
    async navigate(page) {
      await clickButtons(page, '+ Record');
      await getControl(page, 'radio', 'Physics').click();
      await clickButtons(page, /^Plan,/);
    },
  },
  { name: 'plan-report', ...PLUS_SAMPLE, navigate: page => clickButtons(page, 'Analysis') },
];
