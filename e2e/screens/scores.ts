import { clickButtons, getControl, openTab } from '../preview';

/** Opens the Tests tab, then clicks the buttons `names` in order. */
async function openFromTests(page, ...names) {
  await openTab(page, 'Tests');
  await clickButtons(page, ...names);
}

/** Starts on Home of a fresh install, and leaves the editor open with `values` in Math's row. */
async function fillFirstTest(page, values) {
  await openFromTests(page, 'Add test');
  await page.getByLabel('Test name').fill('Term 2 finals');
  await page.getByLabel('Subject name').fill('Math');
  await clickButtons(page, 'Add subject');
  for (const [field, text] of Object.entries(values)) {
    await getControl(page, 'textbox', `Math ${field}`).fill(text);
  }
}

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
    async navigate(page) {
      await fillFirstTest(page, { score: '75', 'target score': '75', 'deviation value': '60' });
      await clickButtons(page, 'Save', /^Math trend/);
    },
  },
  {
    name: 'scores-trend-same-date',
    dataSets: ['empty'],
    async navigate(page) {
      await fillFirstTest(page, { score: '0', 'target score': '50' });
      await clickButtons(page, 'Save', 'Add test');
      await page.getByLabel('Test name').fill('Retake');
      await page.getByLabel('Math score').fill('100');
      await page.getByLabel('Math target score').fill('80');
      await clickButtons(page, 'Save', /^Math trend/);
    },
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
