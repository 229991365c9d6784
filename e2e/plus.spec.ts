import { expect, test } from '@playwright/test';
import { clickButtons, getControl, openPreview } from './preview';

const SLOT_HEIGHTS = { plus: 52, placeholder: 52, empty: 0, failing: 0 };

const getBounds = locator => locator.evaluate(element => element.getBoundingClientRect().toJSON());
const getRecordButtonBounds = page => getBounds(getControl(page, 'button', '+ Record'));

async function expectLastCardClearOfRecordButton(page) {
  const lastCard = page.locator(':has(+ [data-testid="home-spacer"])');
  const button = await getRecordButtonBounds(page);
  await page.mouse.move(8, 200);
  await page.mouse.wheel(0, 10_000);

  await expect.poll(async () => (await getBounds(lastCard)).bottom).toBeLessThan(button.top);
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [ad, expectedHeight] of Object.entries(SLOT_HEIGHTS)) {
  test.describe(`in the ad state ${ad}`, () => {
    test.beforeEach(({ page }) => openPreview(page, { data: 'sample', ad }));

    test(`the slot has a height of ${expectedHeight}`, async ({ page }) => {
      expect((await getBounds(page.getByTestId('ad-slot'))).height).toBe(expectedHeight);
    });

    test('+ Record overlaps neither the banner nor the tab bar', async ({ page }) => {
      const button = await getRecordButtonBounds(page);

      expect(button.bottom).toBeLessThan((await getBounds(page.getByTestId('ad-slot'))).top);
      expect(button.bottom).toBeLessThan((await getBounds(page.getByRole('tablist'))).top);
    });

    test('the last card scrolls clear of + Record', ({ page }) =>
      expectLastCardClearOfRecordButton(page));
  });
}

test('+ Record has the same position in every ad state', async ({ page }) => {
  await openPreview(page);
  const { right, bottom } = await getRecordButtonBounds(page);

  for (const ad of Object.keys(SLOT_HEIGHTS)) {
    await page.goto(`/?ad=${ad}`);
    // The button's width changes when its font has loaded.
    await expect.poll(() => getRecordButtonBounds(page)).toMatchObject({ right, bottom });
  }
});

test('with Plus, the last card scrolls clear of + Record', async ({ page }) => {
  await openPreview(page, { data: 'sample', tier: 'plus' });
  await expect(page.getByTestId('ad-slot')).not.toBeAttached();

  await expectLastCardClearOfRecordButton(page);
});

test('a purchase is the current plan after a reload', async ({ page }) => {
  await openPreview(page);
  await clickButtons(page, /^Ad:/, /^Subscribe/, 'Done');
  await page.reload();
  await clickButtons(page, 'Settings');

  await expect(getControl(page, 'button', 'Kotsulog Plus, Monthly')).toBeVisible();
});

test.describe('the control panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('approves a pending purchase', async ({ page }) => {
    const frame = page.frameLocator('iframe');
    await page.goto('/');
    await page.getByLabel('Purchase outcome').selectOption('pending');
    await clickButtons(frame, /^Ad:/, /^Subscribe/);
    await expect(frame.getByText(/waiting for approval/)).toBeVisible();
    await clickButtons(page, 'Approve the pending purchase');

    await expect(frame.getByText('You have Plus Monthly')).toBeVisible();
  });

  test('switches the ad state', async ({ page }) => {
    await page.goto('/');
    await page.getByLabel('Ad state').selectOption('placeholder');

    await expect(page.frameLocator('iframe').getByText('Ad placeholder')).toBeVisible();
  });
});
