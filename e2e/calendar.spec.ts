import { expect, test } from '@playwright/test';
import { clickButtons, getControl, openPreview, openTab } from './preview';

const getDayBox = (page, name) => getControl(page, 'button', name).boundingBox();

for (const { deltaX, deltaY, expected } of [
  { deltaX: -120, deltaY: 10, expected: 'February 2027' },
  { deltaX: 120, deltaY: 10, expected: 'December 2026' },
  { deltaX: 60, deltaY: 120, expected: 'January 2027' },
]) {
  test(`a drag by (${deltaX}, ${deltaY}) on the calendar shows ${expected}`, async ({ page }) => {
    await openPreview(page);
    await openTab(page, 'Calendar');
    const { x, y } = await getDayBox(page, 'Thursday, January 14');

    await page.mouse.move(x + 10, y + 40);
    await page.mouse.down();
    await page.mouse.move(x + 10 + deltaX, y + 40 + deltaY, { steps: 12 });
    await page.mouse.up();

    await expect(getControl(page, 'heading', expected)).toBeVisible();
  });
}

test('the calendar follows the week-start setting', async ({ page }) => {
  await openPreview(page);
  await clickButtons(page, 'Settings', /^First day of the week/);
  await getControl(page, 'radio', 'Sunday').click();
  await clickButtons(page, 'Back');
  await openTab(page, 'Calendar');

  const sundayBox = await getDayBox(page, 'Sunday, January 10');
  const mondayBox = await getDayBox(page, 'Monday, January 11');
  expect(sundayBox.x).toBeLessThan(mondayBox.x);
});

test('the title of a week in two months stays on one line at 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page);
  await openTab(page, 'Calendar');
  await getControl(page, 'radio', 'Week').click();
  const { height } = await getControl(page, 'heading', 'Jan 4 – 10').boundingBox();

  await clickButtons(page, ...Array(5).fill('Previous week'));

  expect(await getControl(page, 'heading', '11/30 – 12/6').boundingBox()).toMatchObject({ height });
});
