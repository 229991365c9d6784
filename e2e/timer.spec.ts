import { expect, test } from '@playwright/test';
import {
  clickButtons,
  doubleTap,
  getControl,
  openPreview,
  openTab,
  waitUntilStored,
} from './preview';

test('a timed session survives a reload and is saved as a record', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Timer');
  await clickButtons(page, 'Start');
  await waitUntilStored(page, 'timerSession');

  await page.reload();
  await clickButtons(page, /^Open timer/);
  await page.clock.fastForward('40:00');
  await clickButtons(page, 'Stop');
  await page.getByLabel('Subject name').fill('Math');
  await clickButtons(page, 'Save');
  await openTab(page, 'Home');

  await expect(page.getByLabel('Studied today: 40m')).toBeVisible();
});

test("the timer's buttons need no scrolling on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { data: 'sample' });

  await clickButtons(page, 'Start timer for Math');

  await expect(getControl(page, 'button', 'Stop')).toBeInViewport({ ratio: 1 });
});

test('a double tap on a suggestion starts it, and does not switch to the next one', async ({
  page,
}) => {
  await openPreview(page, { data: 'sample' });
  await openTab(page, 'Timer');

  await doubleTap(getControl(page, 'button', /^Start timer for /).first());

  await expect(getControl(page, 'button', 'Pause')).toBeVisible();
  await expect(getControl(page, 'button', 'Undo')).toBeHidden();
});

test('a start from the end of the list scrolls back to the timer', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { data: 'sample' });
  await openTab(page, 'Timer');

  await getControl(page, 'button', /^Start timer for /)
    .nth(4)
    .click();

  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});

test('the toast of a switch leaves Skip uncovered on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { data: 'sample' });
  await openTab(page, 'Books');
  await clickButtons(page, /^Calculus Drills,/, 'Start timer');
  await page.clock.fastForward('45:00');

  await clickButtons(page, /^Switch to /);

  const toastBox = await page.getByRole('alert').boundingBox();
  const skipBox = await getControl(page, 'button', 'Skip').boundingBox();
  expect(skipBox.y + skipBox.height).toBeLessThan(toastBox.y);
});
