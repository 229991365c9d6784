import { expect, test } from '@playwright/test';
import { clickButtons, doubleTap, getControl, openPreview, openTab } from './preview';

test.beforeEach(({ page }) => openPreview(page, { data: 'sample' }));

test('Start leaves the timer running', async ({ page }) => {
  await openTab(page, 'Timer');

  await doubleTap(getControl(page, 'button', 'Start'));

  await expect(getControl(page, 'button', 'Pause')).toBeVisible();
});

test('Log again adds one record', async ({ page }) => {
  await clickButtons(page, 'History');

  await doubleTap(getControl(page, 'button', /^Log again/).first());

  await expect(page.getByLabel('Records, 601')).toBeVisible();
});

test('a row leaves its sheet open', async ({ page }) => {
  await clickButtons(page, 'History');

  await doubleTap(getControl(page, 'button', 'Subject, All subjects'));

  await expect(getControl(page, 'radio', 'Physics')).toBeVisible();
});

test('a stepper counts both taps', async ({ page }) => {
  await clickButtons(page, '+ Record');

  await doubleTap(getControl(page, 'button', '5 minutes more'));

  await expect(page.getByLabel('Duration in minutes')).toHaveValue('10');
});
