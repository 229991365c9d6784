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
  await clickButtons(page, 'Add subject');
  for (const [field, text] of Object.entries(values)) {
    await getControl(page, 'textbox', `Math ${field}`).fill(text);
  }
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
