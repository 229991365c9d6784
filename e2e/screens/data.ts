import { expect } from '@playwright/test';
import { clickButtons } from '../preview';

/** Picks the file at `path`, on the Restore screen. */
export async function chooseFile(page, path) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons(page, 'Choose a file');
  await (await fileChooser).setFiles(path);
  await expect(page.getByText('Checking the file…')).toBeHidden();
}

async function openFile(page, path) {
  await clickButtons(page, 'Settings', 'Restore from a backup');
  await chooseFile(page, path);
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
    navigate: page => openFile(page, 'test/fixtures/backup-v1.json'),
  },
  {
    name: 'data-restore-error',
    dataSets: ['empty'],
    navigate: page => openFile(page, 'package.json'),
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
