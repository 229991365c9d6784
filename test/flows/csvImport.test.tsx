import { screen } from '@testing-library/react-native';
import { buildStudyRecord, MATH } from '../builders';
import { buildBackupText } from '../builders/data';
import { buildPomodoro, buildTimerSession } from '../builders/timer';
import { captureWarnings } from '../captureWarnings';
import {
  advanceClock,
  pressButton,
  pressControl,
  selectOption,
  selectRowOption,
} from '../interactions';
import { renderApp } from '../renderApp';
import { chooseFile, openSettingsRow, pressTaskButton } from '../steps/data';

const TEXT = `Date,Start,Subject,Minutes,Note,Place
2025-03-04,09:05,math,90,Limits,Library
2025-03-04,23:00,Sleep,420,,Home
2025-06-01,,,30,,Home
someday,,Math,30,,Home`;

async function openImportScreen(data = {}) {
  const app = await renderApp({ data: { subjects: [MATH], ...data } });
  await openSettingsRow('Import from CSV');
  return app;
}

async function previewFile(content = TEXT, data = {}) {
  const app = await openImportScreen(data);
  await chooseFile(app, content);
  app.services.storage.writes = [];
  return app;
}

async function readSubjectNames(app) {
  return (await app.readStoredData()).subjects.map(subject => subject.name);
}

it('shows an import from a fresh Home on Home', async () => {
  const app = await renderApp();
  await pressButton('Import from CSV');
  await chooseFile(app, 'date,subject,minutes\n2027-01-08,Math,45');

  await pressTaskButton('Import 1 record');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Math, 45m' })).toBeOnTheScreen();
});

describe('the preview', () => {
  it.each([
    ['count', '3 records'],
    ['total time', '9h'],
    ['date span', 'Mar 4 – Jun 1, 2025'],
    ['first rows', 'Tue, Mar 4, 2025 · 09:05'],
    ['unreadable lines', 'Line 5'],
  ])('shows the %s', async (_, text) => {
    await previewFile();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('stores nothing when it is left', async () => {
    const app = await previewFile();

    await pressButton('Back');

    expect(app.services.storage.writes).toEqual([]);
  });

  it('leaves out a deselected subject', async () => {
    const app = await previewFile();

    await pressControl('checkbox', 'Sleep, 7h');
    await pressTaskButton('Import 2 records');

    expect(await readSubjectNames(app)).toEqual(['Math', 'Other']);
  });

  it('moves the rows without a subject to the picked one', async () => {
    await previewFile();

    await selectRowOption('Rows with no subject', 'Math');

    expect(screen.getByRole('checkbox', { name: 'Math, 2h' })).toBeChecked();
  });

  it('follows a changed column', async () => {
    await previewFile();

    await selectRowOption('Subject', 'Place');

    expect(screen.getByRole('checkbox', { name: 'Library, 1h 30m' })).toBeChecked();
  });

  it('asks for a date order that the file does not settle', async () => {
    await previewFile('date,minutes\n03/04/2025,30');

    await selectOption('Day first');

    expect(screen.getByText('Thu, Apr 3, 2025')).toBeOnTheScreen();
  });

  it('asks for a unit that the file does not settle', async () => {
    await previewFile('date,subject,time\n2025-03-04,Math,2');

    await selectOption('Hours');

    expect(screen.getByRole('checkbox', { name: 'Math, 2h' })).toBeChecked();
  });

  it('delays the result of a timer that finishes', async () => {
    const timerSession = buildTimerSession({
      pomodoro: buildPomodoro({ focusMinutes: 1, cycleCount: 1 }),
    });
    await previewFile(TEXT, { timerSession });

    await advanceClock(61_000);
    expect(screen.getByRole('button', { name: 'Import 3 records' })).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('adds to the stored records in one transaction', async () => {
    const app = await previewFile(TEXT, { records: [buildStudyRecord()] });

    await pressTaskButton('Import 3 records');

    expect((await app.readStoredData()).records).toHaveLength(4);
    expect(app.services.storage.writes).toHaveLength(1);
  });

  it('offers nothing from the same file again', async () => {
    const app = await previewFile();
    await pressTaskButton('Import 3 records');
    await pressButton('Done');

    await pressButton('Import from CSV');
    await chooseFile(app, TEXT);

    expect(screen.getByLabelText('Already in Kotsulog, 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('can be undone after a restart', async () => {
    const app = await previewFile();
    await pressTaskButton('Import 3 records');
    await app.restartApp();
    await openSettingsRow('Import from CSV');

    await pressButton('Undo import');
    await pressTaskButton('Remove records');

    expect(await app.readStoredData()).toMatchObject({ records: [], subjects: [MATH] });
  });

  it('reports success only once a failed save has been repeated', async () => {
    captureWarnings();
    const { services } = await previewFile();
    services.storage.shouldFailWrites = true;

    await pressTaskButton('Import 3 records');
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

    services.storage.shouldFailWrites = false;
    await pressButton('Retry');
    expect(screen.getByText('3 records imported')).toBeOnTheScreen();
  });
});

describe('a file that cannot be read', () => {
  it('is read again in the chosen encoding', async () => {
    await previewFile(Buffer.from('date,subject,minutes\n2025-03-04,Français,30', 'latin1'));

    await selectOption('Windows-1252');
    await advanceClock(50);

    expect(screen.getByRole('checkbox', { name: 'Français, 30m' })).toBeChecked();
  });

  it('is rejected above 20 MB by its size alone', async () => {
    const { services } = await openImportScreen();
    services.fileExchange.pickedFile = { sizeBytes: 20_000_001 };

    await pressTaskButton('Choose a file');

    expect(screen.getByText(/^This file is over 20 MB/)).toBeOnTheScreen();
  });

  it('names dates without a year as the cause', async () => {
    await previewFile('date,minutes\n3/4,30');

    expect(screen.getByText(/^The dates in this file have no year/)).toBeOnTheScreen();
  });

  it('leads to Restore if it is a backup', async () => {
    await previewFile(buildBackupText({}));

    await pressButton('Restore from a backup');

    expect(screen.getByRole('heading', { name: 'Restore from a backup' })).toBeOnTheScreen();
  });
});
