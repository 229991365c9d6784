import { ENGLISH, MATH } from '../builders';
import { buildBook, buildBookRecords } from '../builders/books';
import { enterText, openTab, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';

/** Launches the app with the default book, whose pass has the overrides `pass`. */
export function renderWithBook({ pass, unitsByDate = {}, data, services } = {}) {
  const books = [buildBook({ pass })];
  const records = buildBookRecords(unitsByDate);
  return renderApp({ services, data: { subjects: [MATH, ENGLISH], books, records, ...data } });
}

/** Takes the options of `renderWithBook`. */
export async function openBookDetail(options) {
  const app = await renderWithBook(options);
  await openTab('Books');
  await pressButton(/^Calculus Drills, \d+%/);
  return app;
}

/** From Book Detail, logs `amount` in a new 30-minute record for today. */
export async function logNewRecord(amount) {
  await pressButton('Log progress');
  await enterText('Amount', amount);
  await selectOption('30 minutes');
  await pressButton('Save');
}
