import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { getMonthRange, listDates } from '../src/domain/dates/dateRange';
import { SUBJECT_COLORS } from '../src/domain/subjects/subject';
import { toValuesByKey } from '../src/repositories/storageLayout';
import { encodeValue } from '../src/repositories/storedValue';
import { buildAppData, buildStudyRecord, buildSubject, MATH } from '../test/builders';
import { clickButtons, getControl, openPreview, setDeviceLanguage } from './preview';

test.use({ viewport: { width: 320, height: 3600 } });

async function openAnalysis(page, data) {
  await openPreview(page);
  const entries = [...toValuesByKey(buildAppData(data))].map(([key, value]) => [
    key,
    encodeValue(value),
  ]);
  await page.evaluate(
    textByKey => window.previewServices.storage.setMany(textByKey),
    Object.fromEntries(entries),
  );
  await page.reload();
  await clickButtons(page, 'Analysis');
}

/** Runs in the page. Returns the visible texts that overlap another one or are clipped. */
function listLabelDefects() {
  const TOLERANCE = 1;
  const labels = [...document.querySelectorAll('[dir="auto"]')]
    .filter(element => element.textContent && element.checkVisibility())
    .map(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return { element, text: element.textContent, box: range.getBoundingClientRect() };
    });

  function isClipped({ element, box }) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const bounds = ancestor.getBoundingClientRect();
      const overflow = Math.max(
        bounds.left - box.left,
        box.right - bounds.right,
        bounds.top - box.top,
        box.bottom - bounds.bottom,
      );
      if (getComputedStyle(ancestor).overflow !== 'visible' && overflow > TOLERANCE) {
        return true;
      }
    }
    return false;
  }

  const isOverlapping = (first, second) =>
    Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE &&
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE;

  return [
    ...labels.filter(isClipped).map(({ text }) => `"${text}" is clipped`),
    ...labels.flatMap((label, index) =>
      labels
        .slice(index + 1)
        .filter(other => isOverlapping(label.box, other.box))
        .map(other => `"${label.text}" overlaps "${other.text}"`),
    ),
  ];
}

for (const [language, expectedTitle] of [
  ['en', 'December 2026'],
  ['ja', '2026年12月'],
]) {
  test(`no label overlaps or is clipped with 31 bars and 12 long subject names (${language})`, async ({
    page,
  }) => {
    const subjects = SUBJECT_COLORS.map(({ name, hex }, order) =>
      buildSubject({
        id: name,
        name: `Advanced Organic Chemistry ${101 + order}`,
        color: hex,
        order,
      }),
    );
    const records = listDates(getMonthRange('2026-12')).flatMap(date =>
      subjects.map(({ id, order }) =>
        buildStudyRecord({ date, subjectId: id, startAt: `${date}T${10 + order}:00`, minutes: 47 }),
      ),
    );
    await openAnalysis(page, { subjects, records });
    await getControl(page, 'radio', 'Month').click();
    await clickButtons(page, 'Previous month', /^Thu, Dec 31, 2026:/);
    await setDeviceLanguage(page, language);
    await expect(page.getByText(expectedTitle, { exact: true })).toBeVisible();

    expect(await page.evaluate(listLabelDefects)).toEqual([]);
  });
}

for (const [minutes, expectedTicks] of [
  [5, ['0m', '5m', '10m']],
  [960, ['0h', '4h', '8h', '12h', '16h']],
]) {
  test(`one record of ${minutes} minutes gets a round axis`, async ({ page }) => {
    await openAnalysis(page, { subjects: [MATH], records: [buildStudyRecord({ minutes })] });
    const plot = page.getByTestId('plot').filter({ has: getControl(page, 'button', /^Tomorrow:/) });

    await expect(plot.getByText(/^\d+[hm]$/)).toHaveText(expectedTicks);
  });
}

test('a bar stands on the baseline, in the centre of its column', async ({ page }) => {
  await openAnalysis(page, { subjects: [MATH], records: [buildStudyRecord({ minutes: 60 })] });
  const plot = page.getByTestId('plot').filter({ has: getControl(page, 'button', /^Tomorrow:/) });
  const bar = await plot.locator('[style*="background-color: rgb(59, 123, 240)"]').boundingBox();
  const column = await getControl(plot, 'button', /^Today:/).boundingBox();
  const grid = await plot
    .getByTestId('gridlines')
    .evaluate(path => path.getBoundingClientRect().toJSON());

  expect(Math.abs(bar.x + bar.width / 2 - (column.x + column.width / 2))).toBeLessThanOrEqual(1);
  expect(Math.abs(bar.y + bar.height - grid.bottom)).toBeLessThanOrEqual(1);
});

test('the shared image is a PNG of the whole preview', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { data: 'sample' });
  const download = page.waitForEvent('download');
  await clickButtons(page, 'Analysis', 'Share', 'Share image');
  const png = await readFile(await (await download).path());
  const { width, height } = await page.getByTestId('shared-image').boundingBox();

  // A PNG has its width and height at bytes 16 and 20.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([3 * width, 3 * height]);
});
