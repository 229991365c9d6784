import { screen } from '@testing-library/react-native';
import { encodeValue } from '../../src/repositories/storedValue';
import { buildStudyRecord, MATH } from '../builders';
import { buildBackupText } from '../builders/data';
import { buildTimerSession } from '../builders/timer';
import { captureWarnings } from '../captureWarnings';
import { pressButton, selectOption } from '../interactions';
import { chooseFile, openSettingsRow, pressTaskButton, renderAppWithData } from '../steps/data';

const BACKUP_TEXT = buildBackupText({
  subjects: [MATH],
  records: [buildStudyRecord({ minutes: 20 })],
});

async function renderRestoredApp() {
  const app = await renderAppWithData();
  await openSettingsRow('Restore from a backup');
  await chooseFile(app, BACKUP_TEXT);
  await pressButton('Restore this backup');
  await pressTaskButton('Replace');
  return app;
}

async function openConfirmation() {
  await pressButton('Settings');
  await pressTaskButton('Undo restore');
}

it('restores the replaced data after a restart', async () => {
  const app = await renderRestoredApp();
  await app.restartApp();
  await openConfirmation();
  await pressTaskButton('Undo');

  expect(screen.getByLabelText('Studied today: 45m')).toBeOnTheScreen();
});

it('is no longer offered after the undo', async () => {
  await renderRestoredApp();
  await openConfirmation();
  await pressTaskButton('Undo');
  await pressButton('Settings');

  expect(screen.queryByRole('button', { name: 'Undo restore' })).toBeNull();
});

it('is disabled while a backup runs', async () => {
  await renderRestoredApp();
  await openSettingsRow('Back up');

  expect(screen.getByRole('button', { name: 'Undo restore' })).toBeDisabled();
});

it('reports a failed write', async () => {
  captureWarnings();
  const { services } = await renderRestoredApp();
  services.storage.shouldFailWrites = true;
  await openConfirmation();
  await pressTaskButton('Undo');

  expect(screen.getByText(/^Couldn't undo the restore/)).toBeOnTheScreen();
});

describe('the confirmation', () => {
  it('names the time of the restore and what comes back', async () => {
    await renderRestoredApp();
    await openConfirmation();

    expect(screen.getByText(/Comes back/)).toHaveTextContent(
      /Jan 8, 2027 at 12:00\. Comes back: 1 record, 1 book, 2 plans, 1 test, 1 goal, your earlier settings\./,
    );
  });

  it('counts a record added since the restore among what goes', async () => {
    await renderRestoredApp();
    await pressButton('+ Record');
    await selectOption('30 minutes');
    await pressButton('Save');
    await openConfirmation();

    expect(screen.getByText(/Goes for good: 2 records, any changes since/)).toBeOnTheScreen();
  });

  it('names a running timer', async () => {
    const app = await renderRestoredApp();
    app.services.storage.values.set('timerSession', encodeValue(buildTimerSession()));
    await app.restartApp();
    await openConfirmation();

    expect(screen.getByText(/Goes for good: 1 record, your running timer,/)).toBeOnTheScreen();
  });

  it('is localized', async () => {
    const app = await renderRestoredApp();
    app.services.deviceLocale.languageTag = 'ja-JP';
    await app.restartApp();
    await pressButton('設定');
    await pressTaskButton('復元を取り消す');

    expect(
      screen.getByText(/戻るもの：記録1\u2060件、参考書1\u2060冊、予定2\u2060件/),
    ).toBeOnTheScreen();
  });

  it('writes nothing when it is cancelled', async () => {
    const { services } = await renderRestoredApp();
    services.storage.writes = [];
    await openConfirmation();
    await pressTaskButton('Cancel');

    expect(services.storage.writes).toEqual([]);
  });
});
