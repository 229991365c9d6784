import { screen } from '@testing-library/react-native';
import { buildSubject, ENGLISH, MATH } from '../builders';
import { enterText, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';

const CHEMISTRY = buildSubject({ id: 'chemistry', name: 'Chemistry', order: 2, archived: true });
const SUBJECTS = [MATH, ENGLISH, CHEMISTRY];

/** Opens a new 45-minute record, and types `name` as a new subject. */
async function typeNewSubject(name) {
  const app = await renderApp({ data: { subjects: SUBJECTS } });
  await pressButton('+ Record');
  await selectOption('45 minutes');
  await pressButton('New subject');
  await enterText('Subject name', name);
  return app;
}

it('saves to the chip that was selected after a name was half typed', async () => {
  const app = await typeNewSubject('Eng');
  await selectOption('English');
  await pressButton('Save');

  expect(await app.readStoredData()).toMatchObject({
    subjects: SUBJECTS,
    records: [{ subjectId: ENGLISH.id }],
  });
});

it('saves to the existing subject whose name was typed', async () => {
  const app = await typeNewSubject(' ｅｎｇｌｉｓｈ');
  await pressButton('Save');

  expect(await app.readStoredData()).toMatchObject({
    subjects: SUBJECTS,
    records: [{ subjectId: ENGLISH.id }],
  });
});

it('creates no subject when the editor is discarded', async () => {
  const app = await typeNewSubject('Biology');
  await pressButton('Close');
  await pressButton('Discard');

  expect((await app.readStoredData()).subjects).toEqual(SUBJECTS);
});

it('restores and selects the archived subject whose name was typed', async () => {
  await typeNewSubject('chemistry');
  await pressButton('Restore Chemistry');

  expect(screen.getByRole('radio', { name: 'Chemistry' })).toBeChecked();
});

it('treats a name of only invisible characters as empty', async () => {
  await typeNewSubject('\u200B\u3164 \u2060');
  await pressButton('Save');

  expect(screen.getByText('Choose a subject, or name a new one.')).toBeOnTheScreen();
});
