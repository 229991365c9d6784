import { screen } from '@testing-library/react-native';
import { buildStudyRecord, MATH } from '../builders';
import { buildBook } from '../builders/books';
import { captureWarnings } from '../captureWarnings';
import { createFakeServices } from '../fakes';
import { openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

/** Every component that shows the book's cover throws. */
beforeEach(async () => {
  captureWarnings('error');
  const services = createFakeServices();
  services.coverStorage.getCoverUri = () => {
    throw new Error('getCoverUri threw');
  };
  const books = [buildBook({ coverFileName: 'cover.jpg' })];
  await renderApp({ services, data: { subjects: [MATH], records: [buildStudyRecord()], books } });
});

it("keeps Home's other cards beside one that crashes", () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText('Last 7 days')).toBeOnTheScreen();
});

it('keeps the backup reachable from a screen that crashes', async () => {
  await openTab('Books');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Settings');
  expect(screen.getByRole('button', { name: /^Back up/ })).toBeOnTheScreen();
});
