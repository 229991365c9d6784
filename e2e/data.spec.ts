import { expect, test } from '@playwright/test';
import { clickButtons, openPreview } from './preview';
import { chooseFile, restoreFixture } from './screens/data';

test('a downloaded backup restores the data after Delete all and survives a restart', async ({
  page,
}) => {
  await openPreview(page, { data: 'sample' });
  const expectedLabel = await page.getByLabel(/^Studied today/).getAttribute('aria-label');

  const download = page.waitForEvent('download');
  await clickButtons(page, 'Settings', 'Back up');
  const backupPath = await (await download).path();

  await clickButtons(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await clickButtons(page, 'Delete everything');
  await expect(page.getByLabel('Studied today: 0m')).toBeVisible();

  await clickButtons(page, 'Restore from a backup');
  await chooseFile(page, backupPath);
  await clickButtons(page, 'Restore this backup');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel(expectedLabel)).toBeVisible();
});

test('a wrong restore is undone after a restart', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  const expectedLabel = await page.getByLabel(/^Studied today/).getAttribute('aria-label');

  await restoreFixture(page);
  await page.reload();
  await clickButtons(page, 'Settings', 'Undo restore', 'Undo');

  await expect(page.getByText('Restore undone')).toBeVisible();
  await expect(page.getByLabel(expectedLabel)).toBeVisible();
});
