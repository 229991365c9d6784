import { expect, test } from '@playwright/test';
import { clickButtons, getControl, openPreview } from './preview';

test('turning Repeat on for a saved plan closes its editor once', async ({ page }) => {
  const consoleMessages = [];
  page.on('console', message => consoleMessages.push(message.text()));
  await openPreview(page, { tier: 'plus' });
  await clickButtons(page, 'Plan today');
  await page.getByLabel('Subject name').fill('Math');
  await clickButtons(page, 'Save', /^Math, 1h/);

  await getControl(page, 'switch', 'Repeat').click();
  await clickButtons(page, 'Save');

  await expect(getControl(page, 'button', /^Math, 1h, repeats/)).toBeVisible();
  expect(consoleMessages.join()).not.toContain('not handled by any navigator');
});
