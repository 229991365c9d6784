import { clickButtons, getControl } from '../preview';

async function openPeriod(page, periodName, ...buttonNames) {
  await clickButtons(page, 'Analysis');
  await getControl(page, 'radio', periodName).click();
  await clickButtons(page, ...buttonNames);
}

async function pickRangeStart(page) {
  await clickButtons(page, 'Analysis', /^Choose a period/);
  await getControl(page, 'radio', 'Custom range').click();
  await clickButtons(page, 'Previous month');
  await getControl(page, 'radio', 'Tuesday, December 1').click();
}

export const analysisScreens = [
  { name: 'analysis-week', navigate: page => clickButtons(page, 'Analysis') },
  {
    name: 'analysis-running-total',
    dataSets: ['sample'],
    query: { clock: '12' },
    async navigate(page) {
      await clickButtons(page, 'Analysis');
      await getControl(page, 'radio', 'Running total').click();
    },
  },
  {
    name: 'analysis-jump-to-week',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, 'Analysis', /^Choose a period/),
  },
  {
    name: 'analysis-jump-to-month',
    dataSets: ['sample'],
    navigate: page => openPeriod(page, 'Month', 'Previous month', /^Choose a period/),
  },
  { name: 'analysis-range-picker', dataSets: ['sample'], navigate: pickRangeStart },
  {
    name: 'analysis-custom-range',
    dataSets: ['sample'],
    query: { clock: '12' },
    async navigate(page) {
      await pickRangeStart(page);
      await clickButtons(page, 'Next month');
      await getControl(page, 'radio', 'Thursday, January 7').click();
    },
  },
  {
    name: 'analysis-share',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, 'Analysis', 'Previous week', 'Share'),
  },
  {
    name: 'analysis-month',
    dataSets: ['sample'],
    navigate: page => openPeriod(page, 'Month', 'Previous month', /^Thu, Dec 31, 2026:/),
  },
  {
    name: 'analysis-year',
    dataSets: ['sample'],
    navigate: page => openPeriod(page, 'Year', 'Previous year', /^Nov 30 –/),
  },
  {
    name: 'analysis-all',
    dataSets: ['sample', 'large'],
    navigate: page => openPeriod(page, 'All'),
  },
  {
    name: 'analysis-subject',
    dataSets: ['sample'],
    async navigate(page) {
      await clickButtons(page, 'Analysis', 'Previous week', 'Subject, All subjects');
      await getControl(page, 'radio', 'Math').click();
    },
  },
  { name: 'history', navigate: page => clickButtons(page, 'Analysis', 'History') },
  {
    name: 'history-no-matches',
    dataSets: ['sample'],
    async navigate(page) {
      await clickButtons(page, 'Analysis', /^Today:/, 'See records');
      await page.getByLabel('Search notes').fill('photosynthesis');
    },
  },
  { name: 'goals', navigate: page => clickButtons(page, 'Goals') },
  {
    name: 'goal-editor',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, 'Goals', /^Edit English/),
  },
  {
    name: 'goal-editor-errors',
    dataSets: ['empty'],
    async navigate(page) {
      await clickButtons(page, 'Goals', 'Add goal');
      await getControl(page, 'radio', 'Countdown').click();
      await clickButtons(page, 'Save');
    },
  },
];
