// Writes screenshots/<screen>-<data set>-<language>-<colour scheme>-<width>.png.
import { test } from '@playwright/test';
import { setDeviceLanguage } from './preview';
import { SCREEN_STATES } from './screens';

const SMALL_PHONE = { width: 320, height: 568 };
const REGULAR_PHONE = { width: 390, height: 844 };
const MAX_HEIGHT = 3200;
const LAYOUT_DELAY_MS = 400;

const VARIANTS = [
  { language: 'en', colorScheme: 'light', viewport: REGULAR_PHONE },
  { language: 'en', colorScheme: 'dark', viewport: REGULAR_PHONE },
  { language: 'en', colorScheme: 'dark', viewport: SMALL_PHONE },
  { language: 'en', colorScheme: 'light', viewport: SMALL_PHONE },
  { language: 'ja', colorScheme: 'light', viewport: SMALL_PHONE },
];

function measureScrollOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
}

/** Applies `viewport`, then increases its height until the scrolling content fits. */
async function fitViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const height = viewport.height + (await page.evaluate(measureScrollOverflow));
  await page.setViewportSize({ width: viewport.width, height: Math.min(height, MAX_HEIGHT) });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

for (const { title, openScreen } of SCREEN_STATES) {
  test(`captures ${title}`, async ({ page }) => {
    await openScreen(page);
    for (const { language, colorScheme, viewport } of VARIANTS) {
      await setDeviceLanguage(page, language);
      await page.emulateMedia({ colorScheme });
      await fitViewport(page, viewport);
      await page.screenshot({
        path: `screenshots/${title}-${language}-${colorScheme}-${viewport.width}.png`,
      });
    }
  });
}
