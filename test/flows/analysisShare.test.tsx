import { screen, within } from '@testing-library/react-native';
import { buildSubject, ENGLISH, YESTERDAY } from '../builders';
import { buildBook, buildBookRecord } from '../builders/books';
import { captureWarnings } from '../captureWarnings';
import { FAKE_IMAGE } from '../fakes/fakeViewCapture';
import { advanceClock, pressButton, selectRowOption } from '../interactions';
import { openAnalysis } from '../steps/analysis';
import { listBarMinutes } from '../steps/charts';

const RECORDS = [
  { date: '2026-12-28', minutes: 10 },
  { date: YESTERDAY, minutes: 45, subjectId: ENGLISH.id, note: 'Private thoughts' },
  buildBookRecord({ minutes: 30, unitCount: 12 }),
];

const listImageTexts = () =>
  within(screen.getByTestId('shared-image'))
    .getAllByText(/./)
    .map(text => text.children.join(''));

async function openPreview() {
  const app = await openAnalysis(RECORDS, { books: [buildBook()] });
  await pressButton('Share');
  return app;
}

async function shareImage() {
  await pressButton('Share image');
  await advanceClock(100);
}

describe('the image', () => {
  it('has the total, the subjects and the book amounts, and no note', async () => {
    await openPreview();

    expect(listImageTexts()).toEqual([
      'Jan 4 – Jan 10, 2027',
      'Kotsulog',
      '1h 15m',
      '2 of 5 days · +1h 5m vs this time last week',
      'English',
      '45m',
      'Math',
      '30m',
      'Calculus Drills',
      '12 pages',
    ]);
  });

  it('has the bars of the period', async () => {
    await openPreview();

    expect(listBarMinutes()).toEqual([0, 0, 0, 45, 30, 0, 0]);
  });

  it('names the subject that it is limited to', async () => {
    await openAnalysis(RECORDS, { books: [buildBook()] });
    await selectRowOption('Subject', 'English');
    await pressButton('Share');

    expect(listImageTexts()).toEqual([
      'Jan 4 – Jan 10, 2027 · English',
      'Kotsulog',
      '45m',
      '1 of 5 days · +45m vs this time last week',
      'English',
      '45m',
    ]);
  });

  it('sums the subjects after the seventh of ten', async () => {
    const subjects = Array.from({ length: 10 }, (_, order) =>
      buildSubject({ id: `id${order}`, order }),
    );
    await openAnalysis(
      subjects.map(({ id }) => ({ subjectId: id, minutes: 15 })),
      { subjects },
    );
    await pressButton('Share');

    expect(listImageTexts().slice(-2)).toEqual(['3 other subjects', '45m']);
  });
});

it('shares one PNG, and only after the preview', async () => {
  const { fileExchange } = (await openPreview()).services;
  expect(fileExchange.temporaryFiles).toEqual([]);
  await shareImage();

  expect(fileExchange.temporaryFiles).toEqual([
    { name: 'kotsulog-2027-01-04-to-2027-01-10.png', mimeType: 'image/png', base64: FAKE_IMAGE },
  ]);
});

it('reports a failed capture', async () => {
  captureWarnings();
  const { viewCapture } = (await openPreview()).services;
  viewCapture.shouldFail = true;
  await shareImage();

  expect(screen.getByText("Couldn't share the image. Try again.")).toBeOnTheScreen();
});

it('is disabled for a period with no study', async () => {
  await openAnalysis([{ date: '2026-12-28' }]);

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
