import { clickButtons, getControl, openTab } from './preview';

/** Opens the Tests tab, then clicks the buttons `names` in order. */
export async function openFromTests(page, ...names) {
  await openTab(page, 'Tests');
  await clickButtons(page, ...names);
}

/** Starts on Home of a fresh install, and leaves the editor open with `values` in Math's row. */
export async function fillFirstTest(page, values) {
  await openFromTests(page, 'Add test');
  await page.getByLabel('Test name').fill('Term 2 finals');
  await page.getByLabel('Subject name').fill('Math');
  for (const [field, text] of Object.entries(values)) {
    await getControl(page, 'textbox', `Math ${field}`).fill(text);
  }
}

/** Adds a row for the new subject `name` to the open editor. */
export async function addNewSubject(page, name) {
  await clickButtons(page, 'New subject');
  await page.getByLabel('Subject name').last().fill(name);
}

export const LONG_SUBJECT_NAMES = ['英語コミュニケーションⅠ', '英語コミュニケーションⅡ'];
export const LONG_RANK = '12345/380000';

/** On a fresh install, leaves the editor open on a mock exam with long subject names and ranks. */
export async function fillLongValues(page) {
  await fillFirstTest(page, { score: '80', rank: LONG_RANK });
  await getControl(page, 'radio', 'Mock').click();
  for (const name of LONG_SUBJECT_NAMES) {
    await addNewSubject(page, name);
    await page.getByLabel(`${name} score`).fill('75');
    await page.getByLabel(`${name} deviation value`).fill('57.3');
  }
  await page.getByLabel('Overall deviation value').fill('58.4');
  await page.getByLabel('Overall rank').fill(LONG_RANK);
}

/** On a fresh install, saves one test dated today per element of `scores`, and opens the trend. */
export async function openTrendOfScores(page, scores) {
  const [firstScore, ...laterScores] = scores;
  await fillFirstTest(page, { score: firstScore, 'target score': '70', 'deviation value': '55' });
  for (const score of laterScores) {
    await clickButtons(page, 'Save', 'Add test');
    await page.getByLabel('Test name').fill('Retake');
    await page.getByLabel('Math score').fill(score);
    await page.getByLabel('Math target score').fill('80');
  }
  await clickButtons(page, 'Save', /^Math trend/);
}
