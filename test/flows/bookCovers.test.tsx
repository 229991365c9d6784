import { fireEvent, screen } from '@testing-library/react-native';
import { buildBook } from '../builders/books';
import { captureWarnings } from '../captureWarnings';
import { createFakeServices } from '../fakes';
import { FAKE_PHOTOS } from '../fakes/fakePhotoPicker';
import { pressButton } from '../interactions';
import { openBookDetail } from '../steps/books';

const COVER_LABEL = 'Cover of Calculus Drills';

async function openEditor({ coverFileName = null, outcomes } = {}) {
  const services = createFakeServices();
  Object.assign(services.photoPicker.outcomes, outcomes);
  if (coverFileName) {
    await services.coverStorage.writeCover(coverFileName, 'b2xk');
  }
  const app = await openBookDetail({ services, data: { books: [buildBook({ coverFileName })] } });
  await pressButton('Edit book');
  return app;
}

const getCoverUri = () => screen.getByLabelText(COVER_LABEL).props.source.uri;
const readFiles = app => Object.fromEntries(app.services.coverStorage.files);
const readCoverFileName = async app => (await app.readStoredData()).books[0].coverFileName;

it('stores a photo from the camera under the name that the book references', async () => {
  const app = await openEditor();
  await pressButton('Take photo');
  await pressButton('Save');

  expect(readFiles(app)).toEqual({ [await readCoverFileName(app)]: FAKE_PHOTOS.camera });
});

it('offers the library when the camera is denied', async () => {
  await openEditor({ outcomes: { camera: 'denied' } });
  await pressButton('Take photo');
  await pressButton('Open photo library');

  expect(getCoverUri()).toContain(FAKE_PHOTOS.library);
});

it('keeps the placeholder when the library is denied too', async () => {
  await openEditor({ outcomes: { camera: 'denied', library: 'denied' } });
  await pressButton('Take photo');
  await pressButton('Open photo library');

  expect(screen.getByText(/A book without a photo shows its title/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(COVER_LABEL)).toBeNull();
});

it('reports a picker failure', async () => {
  captureWarnings();
  await openEditor({ outcomes: { camera: 'failed' } });
  await pressButton('Take photo');

  expect(screen.getByText(/^Couldn't get that photo/)).toBeOnTheScreen();
});

it('stays open with the photo when the cover cannot be written', async () => {
  captureWarnings();
  const app = await openEditor();
  app.services.coverStorage.shouldFailWrites = true;
  await pressButton('Take photo');
  await pressButton('Save');

  expect(screen.getByText(/^Couldn't save the cover/)).toBeOnTheScreen();
  expect(getCoverUri()).toContain(FAKE_PHOTOS.camera);
});

describe('a book with a cover', () => {
  let app;

  beforeEach(async () => {
    app = await openEditor({ coverFileName: 'old.jpg' });
  });

  it('has only the new file after a replacement', async () => {
    await pressButton('Take photo');
    await pressButton('Choose photo');
    await pressButton('Save');

    expect(Object.values(readFiles(app))).toEqual([FAKE_PHOTOS.library]);
  });

  it('has only the old file after an abandoned edit', async () => {
    await pressButton('Take photo');
    await pressButton('Close');
    await pressButton('Discard');

    expect(Object.keys(readFiles(app))).toEqual(['old.jpg']);
  });

  it('has no file after the cover is removed', async () => {
    await pressButton('Remove cover');
    await pressButton('Save');

    expect(readFiles(app)).toEqual({});
  });

  it('has no file after the book is deleted', async () => {
    await pressButton('Delete book');
    await pressButton('Delete');

    expect(readFiles(app)).toEqual({});
  });

  it('shows the title placeholder when the file fails to load', async () => {
    await fireEvent(screen.getByLabelText(COVER_LABEL), 'error');

    expect(screen.queryByLabelText(COVER_LABEL)).toBeNull();
    expect(screen.getByText('Calculus Drills')).toBeOnTheScreen();
  });
});
