import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SCREEN_STATES } from './screens';

/** Messages that libraries cause on react-native-web, and that a phone does not log. */
const LIBRARY_MESSAGES = [
  /props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
  // react-native-progress wraps its SVG arc in an Animated component.
  /non-boolean attribute[\s\S]*collapsable/,
];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const { title, openScreen } of SCREEN_STATES) {
  test(`${title} renders without a serious axe violation or a console warning`, async ({
    page,
  }) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      const isWarning = ['warning', 'error'].includes(message.type());
      if (isWarning && !LIBRARY_MESSAGES.some(pattern => pattern.test(message.text()))) {
        errors.push(message.text());
      }
    });

    await openScreen(page);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      errors.push(...(await listSeriousViolations(page)));
    }

    expect(errors).toEqual([]);
  });
}
