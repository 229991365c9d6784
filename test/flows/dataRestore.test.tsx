import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH } from '../builders';
import { buildBook } from '../builders/books';
import { buildBackupText, buildEditedBackupText } from '../builders/data';
import { buildTimerSession } from '../builders/timer';
import { captureWarnings } from '../captureWarnings';
import { pressButton } from '../interactions';
import { chooseFile, openSettingsRow, pressTaskButton, renderAppWithData } from '../steps/data';

const subjectId = ENGLISH.id;
const BACKUP_TEXT = buildBackupText(
  {
    subjects: [ENGLISH],
    records: [
      buildStudyRecord({ subjectId, minutes: 20 }),
      buildStudyRecord({ subjectId, date: '2026-12-01' }),
    ],
    books: [buildBook({ subjectId, coverFileName: 'grammar.jpg' })],
    settings: { pomoFocus: 50 },
  },
  { 'grammar.jpg': 'bmV3' },
);

async function openRestoreScreen(dataOverrides = {}) {
  const app = await renderAppWithData(dataOverrides);
  await openSettingsRow('Restore from a backup');
  app.services.storage.writes = [];
  return app;
}

async function restoreBackup(app, dialogButtonName = 'Replace') {
  await chooseFile(app, BACKUP_TEXT);
  await pressButton('Restore this backup');
  await pressTaskButton(dialogButtonName);
}

describe('choosing a file', () => {
  it("shows the backup's date and counts beside the current counts", async () => {
    await chooseFile(await openRestoreScreen(), BACKUP_TEXT);

    expect(screen.getByText('Tue, Jan 5, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Records: 1 on this phone, 2 in the backup')).toBeOnTheScreen();
  });

  it.each([
    ['a truncated file', BACKUP_TEXT.slice(0, -20), /is damaged or isn't a backup/],
    ['an empty file', '', /is damaged or isn't a backup/],
    ["another app's JSON", '{"version":1,"habits":[]}', /isn't from Kotsulog/],
    ['a newer backup', buildEditedBackupText({ schemaVersion: 99 }), /needs a newer version/],
  ])(
    'rejects %s with its own message and no write',
    async (_description, text, expectedMessage) => {
      const app = await openRestoreScreen();
      await chooseFile(app, text);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(app.services.storage.writes).toEqual([]);
    },
  );

  it('points from a CSV file to Import', async () => {
    await chooseFile(await openRestoreScreen(), '\ufeffDate,Subject\r\n2027-01-08,Math');
    await pressButton('Import from CSV');

    expect(screen.getByRole('heading', { name: 'Import from CSV' })).toBeOnTheScreen();
  });

  it('rejects a file over 100 MB without reading it', async () => {
    const { services } = await openRestoreScreen();
    services.fileExchange.pickedFile = { sizeBytes: 100_000_001, readBytes: jest.fn() };
    await pressTaskButton('Choose a file');

    expect(screen.getByText(/^This file is over 100 MB/)).toBeOnTheScreen();
    expect(services.fileExchange.pickedFile.readBytes).not.toHaveBeenCalled();
  });

  it('reports a failed read', async () => {
    captureWarnings();
    const { services } = await openRestoreScreen();
    const readBytes = jest.fn().mockRejectedValue(new Error('EIO'));
    services.fileExchange.pickedFile = { sizeBytes: 1, readBytes };
    await pressTaskButton('Choose a file');

    expect(screen.getByText(/^Couldn't open the file/)).toBeOnTheScreen();
  });

  it('keeps the previous file if the picker is cancelled', async () => {
    const app = await openRestoreScreen();
    await chooseFile(app, BACKUP_TEXT);
    app.services.fileExchange.pickedFile = null;
    await pressTaskButton('Choose another file');

    expect(screen.getByText('Tue, Jan 5, 2027')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it("shows the backup's data on Home", async () => {
    await restoreBackup(await openRestoreScreen());

    expect(screen.getByLabelText('Studied today: 20m')).toBeOnTheScreen();
  });

  it('replaces the stored lists and settings', async () => {
    const app = await openRestoreScreen();
    await restoreBackup(app);

    expect(await app.readStoredData()).toMatchObject({
      subjects: [ENGLISH],
      plans: [],
      tests: [],
      settings: { pomoFocus: 50, lastBackupDate: '2027-01-05' },
    });
  });

  it("leaves only the backup's covers", async () => {
    const app = await openRestoreScreen();
    await restoreBackup(app);

    const [{ coverFileName }] = (await app.readStoredData()).books;
    expect([...app.services.coverStorage.files]).toEqual([[coverFileName, 'bmV3']]);
  });

  it('writes nothing if the confirmation is cancelled', async () => {
    const app = await openRestoreScreen();
    await restoreBackup(app, 'Cancel');

    expect(app.services.storage.writes).toEqual([]);
  });

  it('shows that it is working, and ignores Back, during the write', async () => {
    const app = await openRestoreScreen();
    app.services.storage.writeDelayMs = 1000;
    await restoreBackup(app);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Restoring…' })).toBeBusy();
  });

  it('reports a failed write, and keeps the old data on Home', async () => {
    captureWarnings();
    const app = await openRestoreScreen();
    app.services.storage.shouldFailWrites = true;
    await restoreBackup(app);
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText(/^Couldn't restore/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Studied today: 45m')).toBeOnTheScreen();
  });
});

describe('with a running timer', () => {
  it('warns before the restore', async () => {
    await chooseFile(await openRestoreScreen({ timerSession: buildTimerSession() }), BACKUP_TEXT);

    expect(screen.getByText(/^Your timer will be discarded/)).toBeOnTheScreen();
  });

  it('discards the timer', async () => {
    const app = await openRestoreScreen({ timerSession: buildTimerSession() });
    await restoreBackup(app);

    expect((await app.readStoredData()).timerSession).toBeNull();
  });
});
