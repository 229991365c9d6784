import { clickButtons, getControl } from '../preview';
import { fillFirstTest, fillLongValues, openFromTests, openTrendOfScores } from '../scoreFlows';

async function openFromPastPapers(page, ...names) {
  await openFromTests(page);
  await getControl(page, 'radio', 'Past paper').click();
  await clickButtons(page, ...names);
}

export const scoreScreens = [
  { name: 'scores-tests', navigate: openFromTests },
  {
    name: 'scores-past-papers',
    dataSets: ['sample'],
    navigate: openFromPastPapers,
  },
  { name: 'scores-new-test', navigate: page => openFromTests(page, 'Add test') },
  {
    name: 'scores-edit-test',
    dataSets: ['sample'],
    navigate: page => openFromTests(page, /^Term 2 finals/),
  },
  {
    name: 'scores-edit-upcoming',
    dataSets: ['sample'],
    navigate: page => openFromTests(page, /^Year-end exams/),
  },
  {
    name: 'scores-new-attempt',
    dataSets: ['sample'],
    navigate: page => openFromPastPapers(page, /^Add attempt 2/),
  },
  {
    name: 'scores-trend-of-name',
    dataSets: ['sample'],
    navigate: page => openFromPastPapers(page, /^North Tech, Engineering trend/),
  },
  { name: 'scores-long-editor', dataSets: ['empty'], navigate: fillLongValues },
  {
    name: 'scores-long-cards',
    dataSets: ['empty'],
    async navigate(page) {
      await fillLongValues(page);
      await clickButtons(page, 'Save', 'Add test');
      await page.getByLabel('Test name').fill('January mock');
      await page.getByLabel('Math target score').fill('85');
      await clickButtons(page, 'Save');
    },
  },
  {
    name: 'scores-editor-errors',
    dataSets: ['empty'],
    async navigate(page) {
      await fillFirstTest(page, { score: '210', 'deviation value': '95' });
      await clickButtons(page, 'Save');
    },
  },
  {
    name: 'scores-trend',
    dataSets: ['sample', 'large'],
    navigate: page => openFromTests(page, /^Math trend/),
  },
  {
    name: 'scores-trend-selection',
    dataSets: ['sample'],
    async navigate(page) {
      await openFromTests(page, /^Math trend/);
      await getControl(page, 'radio', 'Mock').click();
      await clickButtons(page, /^University open mock:/);
    },
  },
  {
    name: 'scores-trend-one-result',
    dataSets: ['empty'],
    navigate: page => openTrendOfScores(page, ['75']),
  },
  {
    name: 'scores-trend-same-date',
    dataSets: ['empty'],
    navigate: page => openTrendOfScores(page, ['0', '100']),
  },
  {
    name: 'scores-trend-no-data',
    dataSets: ['empty'],
    async navigate(page) {
      await fillFirstTest(page, { score: '75' });
      await clickButtons(page, 'Save', /^Math trend/);
      await getControl(page, 'radio', 'Mock').click();
    },
  },
];
