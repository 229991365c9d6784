import { openPreview } from '../preview';
import { analysisScreens } from './analysis';
import { bookScreens } from './books';
import { importScreens } from './csvImport';
import { dataScreens } from './data';
import { goalScreens } from './goals';
import { planScreens } from './plans';
import { plusScreens } from './plus';
import { recordScreens } from './records';
import { scoreScreens } from './scores';
import { timerScreens } from './timer';

/**
 * Each screen has a `name` and a `navigate(page)` that starts on Home. Optional: `dataSets`
 * (default: empty and sample) and `query` (more URL parameters).
 */
const SCREENS = [
  ...recordScreens,
  ...timerScreens,
  ...analysisScreens,
  ...bookScreens,
  ...plusScreens,
  ...planScreens,
  ...scoreScreens,
  ...goalScreens,
  ...dataScreens,
  ...importScreens,
];

/** Longer than the fade of a modal. */
const TRANSITION_MS = 400;

/** One entry per screen and data set, for the screenshots and the accessibility checks. */
export const SCREEN_STATES = SCREENS.flatMap(
  ({ name, navigate, dataSets = ['empty', 'sample'], query }) =>
    dataSets.map(data => ({
      title: `${name}-${data}`,
      async openScreen(page) {
        await openPreview(page, { data, ...query });
        await navigate(page);
        await page.waitForTimeout(TRANSITION_MS);
      },
    })),
);
