import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../interactions';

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
