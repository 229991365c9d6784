import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH, MATH, YESTERDAY } from '../builders';
import {
  advanceClock,
  doublePressButton,
  enterText,
  pressButton,
  selectOption,
  selectRowOption,
  selectRowTime,
} from '../interactions';
import { renderApp } from '../renderApp';
import { openNewRecord } from '../steps/records';

async function openStoredRecord(overrides = {}, otherData = {}) {
  const records = [buildStudyRecord({ minutes: 45, ...overrides })];
  const app = await renderApp({ data: { subjects: [MATH], records, ...otherData } });
  await pressButton(/^Math, 45m/);
  return app;
}

describe('a new record', () => {
  it('creates the first subject with the save', async () => {
    await openNewRecord({ data: { subjects: [] } });
    await enterText('Subject name', 'Biology');
    await selectOption('45 minutes');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Today: 45m, Biology 45m' })).toBeOnTheScreen();
  });

  it('selects the last-used subject', async () => {
    await openNewRecord({
      data: { records: [buildStudyRecord(), buildStudyRecord({ subjectId: ENGLISH.id })] },
    });

    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  it('counts 90 minutes from 23:30 on the start date', async () => {
    await openNewRecord();
    await selectOption('90 minutes');
    await selectRowOption('Date', 'Thursday, January 7');
    await selectRowTime('Start time', '23:30');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Yesterday: 1h 30m/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Studied today: 0m')).toBeOnTheScreen();
  });

  it('defaults to September 8 at 00:20 on September 9 when the day starts at 04:00', async () => {
    const app = await openNewRecord({
      data: { settings: { dayStartHour: 4 } },
      now: '2026-09-09T00:20',
    });
    await selectOption('45 minutes');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([{ date: '2026-09-08' }]);
  });

  it('disables future dates', async () => {
    await openNewRecord();
    await pressButton('Date, Today');

    expect(screen.getByRole('radio', { name: 'Saturday, January 9' })).toBeDisabled();
  });

  it.each(['４５', ' 45 '])('saves the duration %j as 45', async text => {
    const app = await openNewRecord();
    await enterText('Duration in minutes', text);
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([{ minutes: 45 }]);
  });

  it.each(['', '0', '1441', '4.5'])('rejects the duration %j and keeps the input', async text => {
    await openNewRecord();
    await enterText('Duration in minutes', text);
    await pressButton('Save');

    expect(screen.getByText('Enter whole minutes from 1 to 1,440.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue(text);
  });

  it('rejects a 501-character note', async () => {
    await openNewRecord();
    await selectOption('45 minutes');
    await enterText('Note', 'a'.repeat(501));
    await pressButton('Save');

    expect(screen.getByText('Keep the note to 500 characters or fewer.')).toBeOnTheScreen();
  });

  it('steps the duration to the next multiple of 5', async () => {
    await openNewRecord();
    await enterText('Duration in minutes', '42');
    await pressButton('5 minutes more');

    expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('45');
  });

  it('asks before discarding unsaved input', async () => {
    await openNewRecord();
    await enterText('Note', 'Integrals');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Integrals');
  });

  it('asks once on a double tap of Close', async () => {
    await openNewRecord();
    await enterText('Note', 'Integrals');
    await doublePressButton('Close', 'Discard');
    await pressButton('Keep editing');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('saves nothing after a confirmed discard', async () => {
    await openNewRecord();
    await selectOption('45 minutes');
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByLabelText('Studied today: 0m')).toBeOnTheScreen();
  });
});

describe('a stored record', () => {
  it('updates the total after an edit', async () => {
    await openStoredRecord();
    await selectOption('60 minutes');
    await pressButton('Save');

    expect(screen.getByLabelText('Studied today: 1h')).toBeOnTheScreen();
  });

  it('keeps its startAt when edited under a different day start', async () => {
    const app = await openStoredRecord(
      { startAt: '2027-01-08T01:00' },
      { settings: { dayStartHour: 4 } },
    );
    await enterText('Note', 'Integrals');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([
      { startAt: '2027-01-08T01:00', note: 'Integrals' },
    ]);
  });

  it('is deleted after confirmation', async () => {
    const app = await openStoredRecord();
    await pressButton('Delete record');
    await pressButton('Delete');

    expect((await app.readStoredData()).records).toEqual([]);
  });

  it('is kept when the deletion is cancelled', async () => {
    const app = await openStoredRecord();
    await pressButton('Delete record');
    await pressButton('Cancel');

    expect((await app.readStoredData()).records).toHaveLength(1);
  });
});

describe('the current date', () => {
  const data = { subjects: [MATH], records: [buildStudyRecord({ date: YESTERDAY, minutes: 45 })] };

  it('advances when the app resumes the next morning', async () => {
    const app = await renderApp({ data, now: '2027-01-07T21:00' });
    await app.resumeApp('2027-01-08T07:00');

    expect(screen.getByLabelText('Studied today: 0m')).toBeOnTheScreen();
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  it('advances at midnight while the app is open', async () => {
    await renderApp({ data, now: '2027-01-07T23:59:30' });
    await advanceClock(30_000);

    expect(screen.getByLabelText('Studied today: 0m')).toBeOnTheScreen();
  });
});
