import { expect, test } from '@playwright/test';
import { clickButtons, getControl, openPreview, openTab, waitUntilStored } from './preview';

test('a cover photo is on the shelf after a restart', async ({ page }) => {
  await openPreview(page);
  const photo = { name: 'cover.png', mimeType: 'image/png', buffer: await page.screenshot() };
  page.on('filechooser', chooser => chooser.setFiles(photo));
  const cover = getControl(page, 'img', 'Cover of Vectors').first();

  await openTab(page, 'Books');
  await clickButtons(page, 'Add book');
  await page.getByLabel('Title').fill('Vectors');
  await page.getByLabel('Subject name').fill('Math');
  await page.getByLabel('Total').fill('160');
  await clickButtons(page, 'Choose photo');
  await expect(cover).toBeVisible();
  await clickButtons(page, 'Save');
  await waitUntilStored(page, 'books');
  await page.reload();
  await openTab(page, 'Books');

  await expect(cover).toBeVisible();
});
