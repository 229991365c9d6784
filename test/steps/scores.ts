import { ENGLISH, MATH } from '../builders';
import { enterText, openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { readTrend } from './charts';

/** Launches the app with Math, English and `data`, and opens the Tests tab. */
export async function openTestsTab(data = {}) {
  const app = await renderApp({ data: { subjects: [MATH, ENGLISH], ...data } });
  await openTab('Tests');
  return app;
}

/** Opens the Test Editor on a new test named `Finals`. */
export async function openNewTest(data = {}) {
  const app = await openTestsTab(data);
  await pressButton('Add test');
  await enterText('Test name', 'Finals');
  return app;
}

export async function saveFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await enterText(label, text);
  }
  await pressButton('Save');
}

export async function openMathTrend(data) {
  await openTestsTab(data);
  await pressButton(/^Math trend/);
}

export const listPlottedPercentages = () => readTrend().percentages;
