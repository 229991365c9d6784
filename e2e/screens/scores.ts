import { clickButtons, getControl } from '../preview';
import { fillFirstTest, openFromTests, openTrendOfScores } from '../scoreFlows';

export const scoreScreens = [
  { name: 'scores-tests', navigate: openFromTests },
  {
    name: 'scores-past-papers',
    dataSets: ['sample'],
    async navigate(page) {
      await openFromTests(page);
      await getControl(page, 'radio', 'Past paper').click();
    },
  },
  { name: 'scores-new-test', navigate: page => openFromTests(page, 'Add test') },
  {
    name: 'scores-edit-test',
    dataSets: ['sample'],
    navigate: page => openFromTests(page, /^Term 2 finals/),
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
