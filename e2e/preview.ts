import { expect } from '@playwright/test';

/** Opens the preview at 18:00 on Friday 2027-01-08, with `query` as its URL parameters. */
export async function openPreview(page, query = {}) {
  await page.clock.install({ time: new Date('2027-01-08T18:00+09:00') });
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
