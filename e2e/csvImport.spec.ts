import { expect, test } from '@playwright/test';
import { clickButtons, getControl, openPreview } from './preview';
import { openCsv } from './screens/csvImport';

test('shows a Shift_JIS sheet in the graphs', async ({ page }) => {
  const mathBytes = [0x90, 0x94, 0x8a, 0x77];
  await openPreview(page);
  await openCsv(page, [...Buffer.from('date,minutes,subject\n2025/3/4,90,'), ...mathBytes]);

  await getControl(page, 'radio', 'Shift_JIS').click();
  await clickButtons(page, 'Import 1 record', 'See your graphs');

  await expect(getControl(page, 'progressbar', '数学')).toBeVisible();
});
