// Each journey starts from a fresh install, and crosses features or days.
import { expect, test } from '@playwright/test';
import { clickButtons, getControl, openPreview, openTab, resumeApp } from './preview';
import { chooseFile } from './screens/data';

/** Resumes the app at 18:00 on `date`. */
async function resumeOnDate(page, date) {
  await page.clock.setSystemTime(new Date(`${date}T18:00+09:00`));
  await resumeApp(page);
}

async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getControl(page, 'textbox', label).fill(text);
  }
}

async function saveDuration(page, minutes) {
  await getControl(page, 'radio', `${minutes} minutes`).click();
  await clickButtons(page, 'Save');
}

test.beforeEach(({ page }) => openPreview(page));

test.describe('a first book', () => {
  test.beforeEach(async ({ page }) => {
    await openTab(page, 'Books');
    await clickButtons(page, 'Add book');
    await fillFields(page, {
      Title: 'Vectors',
      'Subject name': 'Math',
      Total: '60',
      'Daily quota': '10',
    });
    await clickButtons(page, 'Save');
  });

  test('meets its quota with the timer', async ({ page }) => {
    await clickButtons(page, /^Vectors, 0%/, 'Start timer');
    await page.clock.fastForward('40:00');
    await clickButtons(page, 'Stop');
    await fillFields(page, { Amount: '10' });
    await clickButtons(page, 'Save');
    await openTab(page, 'Home');
    await clickButtons(page, '1 done');

    await expect(getControl(page, 'button', 'Vectors, 10 of 10 pages')).toBeVisible();
  });

  test('shows a missed day as incomplete', async ({ page }) => {
    await resumeOnDate(page, '2027-01-09');
    await openTab(page, 'Home');

    await expect(
      getControl(page, 'button', 'Vectors, 0 of 10 pages, 1 day incomplete'),
    ).toBeVisible();
  });

  test('starts a second pass once it is finished', async ({ page }) => {
    await clickButtons(page, /^Vectors, 0%/, 'Log progress');
    await getControl(page, 'radio', 'Up to page').click();
    await fillFields(page, { Amount: '60' });
    await saveDuration(page, 90);
    await clickButtons(page, 'Start pass 2', 'Save', 'Back');

    await expect(getControl(page, 'button', 'Vectors, 0%, Not started')).toBeVisible();
  });
});

test.describe('a plan that repeats after buying Plus', () => {
  test.beforeEach(async ({ page }) => {
    await clickButtons(page, 'Plan today');
    await fillFields(page, { Title: 'Drills', 'Subject name': 'Math' });
    await getControl(page, 'switch', 'Repeat').click();
    await clickButtons(page, /^Subscribe/, 'Done', 'Save');
    await resumeOnDate(page, '2027-01-09');
  });

  test('is completed by the timer on the next day', async ({ page }) => {
    await clickButtons(page, 'Start timer for Drills');
    await page.clock.fastForward('01:00:00');
    await clickButtons(page, 'Stop', 'Save');
    await openTab(page, 'Home');

    await expect(getControl(page, 'checkbox', 'Drills')).toBeChecked();
  });

  test('can be marked done after Plus lapses', async ({ page }) => {
    await page.evaluate(() => window.previewServices.billing.publishEntitlement('free'));
    await expect(getControl(page, 'button', /^Ad:/)).toBeVisible();

    await getControl(page, 'checkbox', 'Drills').click();

    await expect(getControl(page, 'checkbox', 'Drills')).toBeChecked();
  });
});

test('a first record comes back from a backup after all data is deleted', async ({ page }) => {
  await clickButtons(page, '+ Record');
  await fillFields(page, { 'Subject name': 'Math' });
  await saveDuration(page, 45);
  const download = page.waitForEvent('download');
  await clickButtons(page, 'Settings', 'Back up');
  const backupPath = await (await download).path();
  await clickButtons(page, 'Delete all data');
  await fillFields(page, { 'Type DELETE to confirm': 'delete' });
  await clickButtons(page, 'Delete everything', 'Restore from a backup');
  await chooseFile(page, backupPath);
  await clickButtons(page, 'Restore this backup');

  await expect(page.getByLabel('Studied today: 45m')).toBeVisible();
});
