import { expect } from '@playwright/test';
import { clickButtons } from '../preview';

/** Picks the file at `path` in the picker that the button `buttonName` opens. */
export async function chooseFile(page, path, buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, buttonName);
  await (await fileChooser).setFiles(path);
  await expect(page.getByText('Checking the file…')).toBeHidden();
}

async function openFile(page, path) {
  await clickButtons(page, 'Settings', 'Restore from a backup');
  await chooseFile(page, path);
}

const BACKUP_PATH = 'test/fixtures/backup-v1.json';

export async function restoreFixture(page) {
  await openFile(page, BACKUP_PATH);
  await clickButtons(page, 'Restore this backup', 'Replace');
  await expect(page.getByText('Backup restored')).toBeVisible();
}

async function restartWithFailingReads(page) {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'previewServices', {
      configurable: true,
      set(value) {
        value.storage.getMany = () => Promise.reject(new Error('getMany rejected'));
        Object.defineProperty(window, 'previewServices', { value });
        // The failure is expected, and so is its log entry.
        console.warn = () => {};
      },
    }),
  );
  await page.reload();
  await expect(page.getByText("Couldn't open your data")).toBeVisible();
}

async function chooseFileAfterFailure(page, path) {
  await restartWithFailingReads(page);
  await chooseFile(page, path, 'Restore from a backup');
}

export const dataScreens = [
  { name: 'data-export', navigate: page => clickButtons(page, 'Settings', 'Export as CSV') },
  {
    name: 'data-restore',
    dataSets: ['empty'],
    navigate: page => clickButtons(page, 'Restore from a backup'),
  },
  {
    name: 'data-restore-preview',
    navigate: page => openFile(page, BACKUP_PATH),
  },
  {
    name: 'data-restore-error',
    dataSets: ['empty'],
    navigate: page => openFile(page, 'package.json'),
  },
  {
    name: 'data-restore-csv',
    dataSets: ['empty'],
    navigate: page =>
      openFile(page, {
        name: 'study.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from('Date,Minutes'),
      }),
  },
  {
    name: 'data-undo-row',
    dataSets: ['sample'],
    async navigate(page) {
      await restoreFixture(page);
      await page.reload();
      await clickButtons(page, 'Settings');
    },
  },
  {
    name: 'data-undo-confirmation',
    dataSets: ['sample'],
    async navigate(page) {
      await restoreFixture(page);
      await clickButtons(page, 'Settings', 'Undo restore');
      await expect(page.getByText('Undo the restore?')).toBeVisible();
    },
  },
  {
    name: 'data-load-failure',
    dataSets: ['empty'],
    navigate: page => chooseFileAfterFailure(page, 'package.json'),
  },
  {
    name: 'data-load-failure-restore',
    dataSets: ['empty'],
    navigate: page => chooseFileAfterFailure(page, BACKUP_PATH),
  },
  {
    name: 'data-delete',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, 'Settings', 'Delete all data'),
  },
  {
    name: 'data-delete-error',
    dataSets: ['empty'],
    navigate: page => clickButtons(page, 'Settings', 'Delete all data', 'Delete everything'),
  },
];
