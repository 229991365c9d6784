// One journey across all features, because each day starts from the state that the last one left.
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

test("a new student's first two weeks", async ({ page }) => {
  test.slow();
  await openPreview(page);

  await test.step('adds a book and meets its first quota with the timer', async () => {
    await openTab(page, 'Books');
    await clickButtons(page, 'Add book');
    await fillFields(page, {
      Title: 'Vectors',
      'Subject name': 'Math',
      Total: '60',
      'Daily quota': '10',
    });
    await clickButtons(page, 'Save', /^Vectors, 0%/, 'Start timer');
    await page.clock.fastForward('40:00');
    await clickButtons(page, 'Stop');
    await fillFields(page, { Amount: '10' });
    await clickButtons(page, 'Save');
    await openTab(page, 'Home');

    await expect(getControl(page, 'button', 'Vectors, 10 of 10 pages')).toBeVisible();
  });

  await test.step('sees a missed day as incomplete', async () => {
    await resumeOnDate(page, '2027-01-10');
    await clickButtons(page, 'Log progress, Vectors');
    await saveDuration(page, 30);

    await expect(
      getControl(page, 'button', 'Vectors, 10 of 10 pages, 1 day incomplete'),
    ).toBeVisible();
  });

  await test.step('buys Plus to repeat a plan', async () => {
    await resumeOnDate(page, '2027-01-11');
    await clickButtons(page, 'Plan today');
    await fillFields(page, { Title: 'Drills' });
    await getControl(page, 'switch', 'Repeat').click();
    await clickButtons(page, /^Subscribe/, 'Done', 'Save');
    await resumeOnDate(page, '2027-01-12');

    await expect(getControl(page, 'checkbox', 'Drills')).not.toBeChecked();
  });

  await test.step('completes the plan with the timer', async () => {
    await clickButtons(page, 'Start timer for Drills');
    await page.clock.fastForward('01:00:00');
    await clickButtons(page, 'Stop', 'Save');
    await openTab(page, 'Home');

    await expect(getControl(page, 'checkbox', 'Drills')).toBeChecked();
  });

  await test.step('enters a mock exam', async () => {
    await resumeOnDate(page, '2027-01-16');
    await openTab(page, 'Tests');
    await clickButtons(page, 'Add test');
    await getControl(page, 'radio', 'Mock').click();
    await fillFields(page, { 'Test name': 'January mock', 'Math score': '65' });
    await clickButtons(page, 'Save');

    await expect(getControl(page, 'button', /^Math trend, latest 65%/)).toBeVisible();
  });

  await test.step('finishes the book and starts a second pass', async () => {
    await resumeOnDate(page, '2027-01-18');
    await openTab(page, 'Books');
    await clickButtons(page, /^Vectors, 33%/, 'Log progress');
    await getControl(page, 'radio', 'Up to page').click();
    await fillFields(page, { Amount: '60' });
    await saveDuration(page, 90);
    await clickButtons(page, 'Start pass 2', 'Save', 'Back');

    await expect(getControl(page, 'button', 'Vectors, 0%, 0 of 10')).toBeVisible();
  });

  await test.step('ticks the repeating plan after Plus lapses', async () => {
    await page.evaluate(() => window.previewServices.billing.publishEntitlement('free'));
    await resumeOnDate(page, '2027-01-21');
    await openTab(page, 'Home');
    await getControl(page, 'checkbox', 'Drills').click();

    await expect(getControl(page, 'button', /^Ad:/)).toBeVisible();
    await expect(getControl(page, 'checkbox', 'Drills')).toBeChecked();
  });

  await test.step('has the same totals after a backup, a deletion and a restore', async () => {
    const download = page.waitForEvent('download');
    await clickButtons(page, 'Settings', 'Back up');
    const backupPath = await (await download).path();
    await clickButtons(page, 'Delete all data');
    await fillFields(page, { 'Type DELETE to confirm': 'delete' });
    await clickButtons(page, 'Delete everything', 'Restore from a backup');
    await chooseFile(page, backupPath);
    await clickButtons(page, 'Restore this backup', 'Analysis');
    await getControl(page, 'radio', 'All').click();

    await expect(page.getByLabel('Total: 3h 40m')).toBeVisible();
    await expect(page.getByLabel('Plans done, 18%')).toBeVisible();
  });
});
