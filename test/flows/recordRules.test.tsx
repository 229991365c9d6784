import { act, screen } from '@testing-library/react-native';
import { buildStudyRecord, MATH, TODAY, YESTERDAY } from '../builders';
import { buildPlan } from '../builders/plans';
import { captureWarnings } from '../captureWarnings';
import {
  enterText,
  pressButton,
  selectOption,
  selectRowOption,
  selectRowTime,
  tapControl,
} from '../interactions';
import { renderApp } from '../renderApp';

function renderWithRecord(overrides, data = {}) {
  return renderApp({ data: { subjects: [MATH], records: [buildStudyRecord(overrides)], ...data } });
}

it('says how much of the day is left when a save would exceed 24 hours', async () => {
  await renderWithRecord({ minutes: 900 });
  await pressButton('+ Record');
  await enterText('Duration in minutes', '900');
  await pressButton('Save');

  expect(screen.getByText('A day has 24 hours, and this one has 9h left.')).toBeOnTheScreen();
});

it('names an overlapped record, and still saves', async () => {
  await renderWithRecord({ startAt: `${TODAY}T09:00` });
  await pressButton('+ Record');
  await selectOption('150 minutes');
  await selectRowTime('Start time', '08:00');
  expect(screen.getByText(/^This overlaps Math, 30m from 09:00/)).toBeOnTheScreen();

  await pressButton('Save');
  expect(screen.getByLabelText('Studied today: 3h')).toBeOnTheScreen();
});

it('names the night of a start at 00:20 when the day starts at 04:00', async () => {
  await renderWithRecord({}, { settings: { dayStartHour: 4 } });
  await pressButton('+ Record');
  await selectRowOption('Date', 'Thursday, January 7');
  await selectRowTime('Start time', '00:20');

  expect(screen.getByText('The night of Jan 7 to Jan 8')).toBeOnTheScreen();
});

it('accepts a quick tap on another control', async () => {
  await renderWithRecord();
  await pressButton('+ Record');
  await tapControl('radio', '45 minutes');
  await tapControl('button', 'Save', { gapMs: 120, pageX: 44 });

  expect(screen.getByLabelText('Studied today: 1h 15m')).toBeOnTheScreen();
});

describe('Log again', () => {
  async function pressLogAgain() {
    await pressButton('History');
    await pressButton(/^Log again/);
  }

  it("links the day's plan", async () => {
    await renderWithRecord({ date: YESTERDAY }, { plans: [buildPlan({ plannedMinutes: 30 })] });
    await pressLogAgain();
    await pressButton('Back');

    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('does not take the day past 24 hours', async () => {
    const app = await renderWithRecord({ minutes: 900 });
    await pressLogAgain();

    expect(screen.getByText(/^A day has 24 hours/)).toBeOnTheScreen();
    expect((await app.readStoredData()).records).toHaveLength(1);
  });

  it('shows no success toast beside "Could not save"', async () => {
    captureWarnings();
    const app = await renderWithRecord();
    app.services.storage.shouldFailWrites = true;
    await pressLogAgain();

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.queryByText(/^Logged/)).toBeNull();
  });
});

describe('an editor left open under another editor of its record', () => {
  /** Edits the note, then opens the record again from the Day Review of a pressed reminder. */
  async function openRecordTwice() {
    const app = await renderWithRecord();
    await pressButton(/^Math, 30m/);
    await enterText('Note', 'Limits');
    await act(async () =>
      app.services.notifier.pressNotification({ kind: 'planReminder', date: TODAY }),
    );
    await pressButton(/^Math, 30m/);
    return app;
  }

  it('keeps the later change when it saves', async () => {
    const app = await openRecordTwice();
    await selectOption('45 minutes');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([{ minutes: 45, note: 'Limits' }]);
  });

  it('closes after the record is deleted', async () => {
    await openRecordTwice();
    await pressButton('Delete record');
    await pressButton('Delete');
    await pressButton('Back');

    expect(screen.getByLabelText('Studied today: 0m')).toBeOnTheScreen();
  });
});
