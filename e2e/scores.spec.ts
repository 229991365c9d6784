import { expect, test } from '@playwright/test';
import { clickButtons, openPreview } from './preview';
import { fillFirstTest, openFromTests, openTrendOfScores } from './scoreFlows';

test.use({ viewport: { width: 320, height: 568 } });

const getColumns = page => page.getByLabel(/: [\d.]+%, /);

async function openLargeTrend(page) {
  await openPreview(page, { data: 'large' });
  await openFromTests(page, /^Math trend/);
}

for (const scores of [['75'], ['0', '100']]) {
  test(`a trend of the scores ${scores} on one date shows each point in full`, async ({ page }) => {
    await openPreview(page);
    await openTrendOfScores(page, scores);

    for (const index of scores.keys()) {
      await expect(page.getByTestId('score-point').nth(index)).toBeInViewport({ ratio: 1 });
    }
  });
}

test("LineChart's line is aligned with the score points", async ({ page }) => {
  await openPreview(page);
  await openTrendOfScores(page, ['0', '100']);
  const getOrigin = element => [element.getScreenCTM().e, element.getScreenCTM().f];

  expect(await page.getByTestId('score-line').locator('path').last().evaluate(getOrigin)).toEqual(
    await page.getByTestId('score-point').first().evaluate(getOrigin),
  );
});

test('a long trend opens at the newest result', async ({ page }) => {
  await openLargeTrend(page);

  await expect(page.getByLabel(/: [\d.]+%, .*Jan 8, 2027/)).toBeInViewport({ ratio: 1 });
});

test('no date label of a long trend is truncated or touches the next', async ({ page }) => {
  await openLargeTrend(page);
  await getColumns(page).first().waitFor();

  const gaps = await getColumns(page).evaluateAll(columns =>
    columns.map(column => column.clientWidth - column.firstChild.scrollWidth),
  );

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
    await clickButtons(page, 'New subject');
    await page.getByLabel('Subject name').fill(name);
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
