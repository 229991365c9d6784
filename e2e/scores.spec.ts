import { expect, test } from '@playwright/test';
import { clickButtons, doubleTap, getControl, openPreview } from './preview';
import {
  addNewSubject,
  fillFirstTest,
  fillLongValues,
  LONG_RANK,
  LONG_SUBJECT_NAMES,
  openFromTests,
  openTrendOfScores,
} from './scoreFlows';

test.use({ viewport: { width: 320, height: 568 } });

async function openLargeTrend(page) {
  await openPreview(page, { data: 'large' });
  await openFromTests(page, /^Math trend/);
}

for (const scores of [['75'], ['0', '100']]) {
  test(`a trend of the scores ${scores} on one date shows each point in full`, async ({ page }) => {
    await openPreview(page);
    await openTrendOfScores(page, scores);

    for (const index of scores.keys()) {
      await expect(page.getByTestId('trend-lines').locator('circle').nth(index)).toBeInViewport({
        ratio: 1,
      });
    }
  });
}

test('a long trend opens at the newest result', async ({ page }) => {
  await openLargeTrend(page);

  await expect(page.getByLabel(/: [\d.]+%, .*Jan 8, 2027/)).toBeInViewport({ ratio: 1 });
});

test('no date label of a long trend touches the next', async ({ page }) => {
  await openLargeTrend(page);
  const axis = page.getByTestId('trend-plot').getByTestId('x-axis').first();

  const boxes = await axis.evaluate(({ children }) =>
    Array.from(children, label => {
      const range = document.createRange();
      range.selectNodeContents(label);
      return range.getBoundingClientRect().toJSON();
    }),
  );
  const gaps = boxes.slice(1).map((box, index) => box.left - boxes[index].right);

  expect(gaps).toHaveLength(11);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(4);
});

test('a long trend scrolls sideways through each of its 300 results', async ({ page }) => {
  test.slow();
  await openLargeTrend(page);
  const labels = new Set();

  async function collectLabelsAndScroll() {
    const mountedLabels = await page.getByTestId('trend-plot').evaluate(plot => {
      plot.scrollLeft += 2 * plot.clientWidth;
      return Array.from(plot.querySelectorAll('button'), column => column.ariaLabel);
    });
    mountedLabels.forEach(label => labels.add(label));
    return labels.size;
  }

  await expect.poll(collectLabelsAndScroll, { intervals: [100], timeout: 60_000 }).toBe(300);
});

test('the return key steps through nine scores in the space above a keyboard', async ({ page }) => {
  const subjectNames = ['Math', ...Array.from({ length: 8 }, (_, index) => `Elective ${index}`)];
  await openPreview(page);
  await fillFirstTest(page, {});
  for (const name of subjectNames.slice(1)) {
    await addNewSubject(page, name);
    await page.keyboard.press('Enter');
    await expect(page.getByLabel(`${name} score`)).toBeFocused();
  }
  await page.setViewportSize({ width: 320, height: 308 });
  await page.getByLabel('Math score').click();

  for (const name of subjectNames) {
    await expect(page.getByLabel(`${name} score`)).toBeFocused();
    await expect(page.getByLabel(`${name} score`)).toBeInViewport();
    await page.keyboard.type('80\n');
  }
  await clickButtons(page, 'Save');

  await expect(page.getByText('720 / 900')).toBeVisible();
});

const isClipped = element =>
  element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 1;

for (const width of [320, 390]) {
  test(`a long rank shows whole at ${width} points`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openPreview(page);
    await fillLongValues(page);

    for (const label of ['Math rank', 'Overall rank']) {
      expect(await page.getByLabel(label).evaluate(isClipped)).toBe(false);
    }
    await clickButtons(page, 'Save');
    for (const text of [LONG_RANK, `Rank ${LONG_RANK}`]) {
      await expect(page.getByText(text, { exact: true })).toBeInViewport({ ratio: 1 });
      expect((await page.getByText(text, { exact: true }).boundingBox()).height).toBeLessThan(24);
    }
  });

  test(`long subject names show whole on their cards at ${width} points`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openPreview(page);
    await fillLongValues(page);
    await clickButtons(page, 'Save');

    for (const name of LONG_SUBJECT_NAMES) {
      await expect(page.getByText(name)).toHaveCount(2);
      for (const text of await page.getByText(name).all()) {
        expect(await text.evaluate(isClipped)).toBe(false);
      }
    }
  });
}

test('a saved test scrolls into view from under other groups', async ({ page }) => {
  await openPreview(page, { data: 'small' });
  await openFromTests(page, 'Add test');
  await getControl(page, 'radio', 'Past paper').click();
  await page.getByLabel('Test name').fill('South College');
  await page.getByLabel('Math score').fill('80');
  await clickButtons(page, 'Save');

  await expect(getControl(page, 'button', /^South College, Jan 8/)).toBeInViewport({ ratio: 1 });
});

test('an empty cell opens the editor with the first score focused', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await openFromTests(page);
  await getControl(page, 'radio', 'Past paper').click();
  await clickButtons(page, /^Add attempt 2/);

  await expect(page.getByLabel('Math score')).toBeFocused();
});

test('a double tap on a remove button removes one row', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await openFromTests(page, 'Add test');
  await doubleTap(getControl(page, 'button', 'Remove Math'));

  await expect(getControl(page, 'button', /^Remove /)).toHaveCount(4);
});

test('a second tap on the Tests tab scrolls to the top', async ({ page }) => {
  await openPreview(page, { data: 'sample' });
  await openFromTests(page);
  await getControl(page, 'button', /^Term 2 midterms/).scrollIntoViewIfNeeded();
  await openFromTests(page);

  await expect(getControl(page, 'button', /^Year-end exams, Fri/)).toBeInViewport();
});

test('a saved attempt scrolls into view in a table taller than the screen', async ({ page }) => {
  await openPreview(page, { data: 'large' });
  await openFromTests(page, 'Add test');
  await getControl(page, 'radio', 'Past paper').click();
  await page.getByLabel('Test name').fill('Common Test');
  await page.getByLabel('Exam year').fill('2026');
  await page.getByLabel('Math score').fill('80');
  await clickButtons(page, 'Save');

  await expect(page.getByLabel(/^Common Test, Jan 8, 2027, 2026 paper/)).toBeInViewport({
    ratio: 1,
  });
});

test('a saved fourth attempt scrolls into view sideways', async ({ page }) => {
  await openPreview(page);
  await fillFirstTest(page, { score: '50' });
  await getControl(page, 'radio', 'Past paper').click();
  for (const score of ['60', '70', '80']) {
    await clickButtons(page, 'Save', 'Add test');
    await getControl(page, 'radio', 'Past paper').click();
    await page.getByLabel('Test name').fill('Term 2 finals');
    await page.getByLabel('Math score').fill(score);
  }
  await clickButtons(page, 'Save');

  await expect(getControl(page, 'button', /Attempt 4, Total 80/)).toBeInViewport({ ratio: 1 });
});
