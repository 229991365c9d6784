import { expect, test } from '@playwright/test';
import { clickButtons, doubleTap, getControl, openPreview, openTab } from './preview';

test('a double tap toggles a switch once', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await clickButtons(page, 'Goals', /^Edit English/);
  await doubleTap(getControl(page, 'switch', 'Pause goal'));

  await expect(getControl(page, 'switch', 'Pause goal')).toBeChecked();
});

test('a sheet closes when its header is dragged down', async ({ page }) => {
  await openPreview(page);
  await clickButtons(page, 'Settings', /^Appearance,/);
  const title = getControl(page, 'heading', 'Appearance');
  await title.hover();
  const { x, y } = await title.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 120, { steps: 4 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});

test('a tap on the active tab scrolls to the top', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await page.getByTestId('home-spacer').scrollIntoViewIfNeeded();
  await expect(getControl(page, 'button', 'Settings')).not.toBeInViewport();
  await openTab(page, 'Home');

  await expect(getControl(page, 'button', 'Settings')).toBeInViewport();
});

test('the notice of a denied reminder scrolls into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page);
  await page.evaluate(() => window.previewServices.notifier.updateStatus({ permission: 'denied' }));
  await clickButtons(page, 'Settings');
  const reminderSwitch = getControl(page, 'switch', 'Daily reminder');
  await reminderSwitch.evaluate(element => element.scrollIntoView({ block: 'end' }));
  await reminderSwitch.click();

  await expect(getControl(page, 'button', 'Open settings')).toBeInViewport({ ratio: 1 });
});

test('a wide window centres content of the maximum width', async ({ page }) => {
  await openPreview(page);
  await page.setViewportSize({ width: 1000, height: 700 });

  await expect
    .poll(() => page.getByRole('tablist').boundingBox())
    .toMatchObject({ x: 212, width: 576 });
});

test('the record button is centred', async ({ page }) => {
  await openPreview(page);
  const { x, width } = await getControl(page, 'button', '+ Record').boundingBox();

  expect(x + width / 2).toBeCloseTo(page.viewportSize().width / 2, 0);
});

test('decorative icons are absent from the accessibility tree', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByRole('tablist').getByRole('img')).toHaveCount(0);
});

test("draws the selected tab's icon over its background", async ({ page }) => {
  await openPreview(page);
  const icon = page.getByRole('tab', { name: 'Home' }).locator('svg');

  const isTopmost = await icon.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

  expect(isTopmost).toBe(true);
});

test('a control of an inactive tab does not take the keyboard focus', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  const startButton = page.getByRole('button', { name: 'Start', exact: true, includeHidden: true });
  await startButton.focus();

  await expect(startButton).not.toBeFocused();
});
