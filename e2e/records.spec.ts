import { expect, test } from '@playwright/test';
import { clickButtons, getControl, openPreview, waitUntilStored } from './preview';

test('a first record is on Home after a restart', async ({ page }) => {
  await openPreview(page);

  await clickButtons(page, '+ Record');
  await page.getByLabel('Subject name').fill('Math');

  await getControl(page, 'radio', '45 minutes').click();
  await clickButtons(page, 'Save');
  await expect(page.getByLabel('Studied today: 45m')).toBeVisible();
  await waitUntilStored(page, 'records/2027-01');
  await page.reload();

  await expect(page.getByLabel('Studied today: 45m')).toBeVisible();
  await expect(getControl(page, 'button', 'Today: 45m, Math 45m')).toBeVisible();
});

test('a rejected save scrolls to its error', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await openPreview(page);
  await clickButtons(page, '+ Record');
  await getControl(page, 'radio', '45 minutes').click();
  await page.getByLabel('Note').click();
  await clickButtons(page, 'Save');

  await expect(page.getByText('Choose a subject, or name a new one.')).toBeInViewport({ ratio: 1 });
});

test('a wide window shows the app in a phone frame that the control panel fills with data', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await clickButtons(page, 'Load sample data');

  await expect(page.frameLocator('iframe').getByText('Last 7 days')).toBeVisible();
});
