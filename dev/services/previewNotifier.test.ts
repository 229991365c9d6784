import { createPreviewNotifier } from './previewNotifier';

const DAY_MS = 86_400_000;

it.each([
  [59, ['plan']],
  [60, []],
])(
  'after %i days, a notification due in 60 leaves the pending ids %j',
  async (dayCount, expectedIds) => {
    jest.useFakeTimers();
    const notifier = createPreviewNotifier();
    await notifier.scheduleNotification({ id: 'plan', fireAtMs: Date.now() + 60 * DAY_MS }, {});
    jest.advanceTimersByTime(dayCount * DAY_MS);

    await expect(notifier.getPendingIds()).resolves.toEqual(expectedIds);
  },
);
