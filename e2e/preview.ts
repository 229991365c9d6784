import { expect } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS } from '../src/components/atoms/usePressGuard';

/**
 * The app ignores a quick second tap at one point. This delays only those clicks of a test: it
 * covers the point for that interval, and Playwright waits until a target is uncovered.
 */
function coverClickedPoint({ intervalMs, radius }) {
  document.addEventListener(
    'click',
    ({ clientX, clientY, isTrusted }) => {
      if (isTrusted && !window.allowsDoubleTaps) {
        const cover = document.body.appendChild(document.createElement('div'));
        cover.style.cssText = `position: fixed; z-index: 99999; left: ${clientX - radius}px; top: ${clientY - radius}px; padding: ${radius}px`;
        cover.animate([], intervalMs).finished.then(() => cover.remove());
      }
    },
    { capture: true },
  );
}

/** Taps the centre of `locator` twice, 120 ms apart, whatever the first tap puts there. */
export async function doubleTap(locator) {
  const page = locator.page();
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.evaluate(() => {
    window.allowsDoubleTaps = true;
  });
  // A paused clock keeps the gap exact however long the first tap takes to render.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(120);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await page.clock.resume();
  await page.evaluate(() => delete window.allowsDoubleTaps);
}

/** Opens the preview at 18:00 on Friday 2027-01-08, with `query` as its URL parameters. */
export async function openPreview(page, query = {}) {
  await page.clock.install({ time: new Date('2027-01-08T18:00+09:00') });
  await page.addInitScript(coverClickedPoint, {
    intervalMs: DOUBLE_TAP_INTERVAL_MS + 150,
    radius: DOUBLE_TAP_RADIUS,
  });
  await page.goto(`/?${new URLSearchParams(query)}`);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
}

export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

/** Clicks the buttons `names` in order. A name that matches several buttons clicks the first. */
export async function clickButtons(page, ...names) {
  for (const name of names) {
    await getControl(page, 'button', name).first().click();
  }
}

export async function openTab(page, name) {
  await getControl(page, 'tab', name).click();
}

export async function waitUntilStored(page, key) {
  await expect
    .poll(() => page.evaluate(() => window.previewServices.storage.getAllKeys()))
    .toContain(key);
}

export async function resumeApp(page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Changes the device language, which the app reads on resume. */
export async function setDeviceLanguage(page, languageTag) {
  await page.evaluate(tag => {
    window.previewServices.deviceLocale.languageTag = tag;
    document.documentElement.lang = tag;
  }, languageTag);
  await resumeApp(page);
}
