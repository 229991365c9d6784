import { screen } from '@testing-library/react-native';
import { MATH } from '../builders';
import { enterText, openTab, pressButton, selectOption } from '../interactions';
import { renderAppWithPlus } from './plus';

/** Launches the app with Math and Plus, and opens Plan Editor on a new plan titled `Vectors`. */
export async function openNewPlan() {
  const app = await renderAppWithPlus({ data: { subjects: [MATH] } });
  await pressButton('Plan today');
  await enterText('Title', 'Vectors');
  return app;
}

/** Opens Day Review from the calendar; `dateName` reads `Friday, January 8`. */
export async function openDayReview(dateName) {
  await openTab('Calendar');
  await pressButton(new RegExp(`^${dateName}\\b`));
}

/** Moves Day Review by `dayCount` days, backwards if it is negative. */
export async function stepDays(dayCount) {
  for (let index = 0; index < Math.abs(dayCount); index++) {
    await pressButton(dayCount < 0 ? 'Previous day' : 'Next day');
  }
}

export function getPlanCheckbox(title) {
  return screen.getByRole('checkbox', { name: title });
}

export async function addRecord(minutes) {
  await pressButton('+ Record');
  await enterText('Duration in minutes', minutes);
  await pressButton('Save');
}

export async function changeDrillsTo90Minutes(scopeLabel) {
  await pressButton(/^Drills,/);
  await selectOption('90 minutes');
  await pressButton('Save');
  await pressButton(scopeLabel);
}
