import { screen } from '@testing-library/react-native';
import * as entitlement from '../../src/domain/entitlement/entitlement';
import * as streak from '../../src/domain/records/streak';
import { buildStudyRecord, MATH } from '../builders';
import { buildBook } from '../builders/books';
import { captureWarnings } from '../captureWarnings';
import { createFakeServices } from '../fakes';
import { openTab, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

function throwError() {
  throw new Error('The stub threw');
}

beforeEach(() => {
  captureWarnings('error');
});

describe('a cover that crashes', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.coverStorage.getCoverUri = throwError;
    const books = [buildBook({ coverFileName: 'cover.jpg' })];
    await renderApp({ services, data: { subjects: [MATH], records: [buildStudyRecord()], books } });
  });

  it("leaves Home's other cards", () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByText('Last 7 days')).toBeOnTheScreen();
  });

  it('leaves the backup reachable from Books', async () => {
    await openTab('Books');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Settings');
    expect(screen.getByRole('button', { name: /^Back up/ })).toBeOnTheScreen();
  });
});

describe('the backup', () => {
  let throwingSpy;
  afterEach(() => throwingSpy.mockRestore());

  it("is reachable if Home's header, which has the Settings button, crashes", async () => {
    throwingSpy = jest.spyOn(streak, 'calculateStreaks').mockImplementation(throwError);
    await renderApp();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Settings');
    expect(screen.getByRole('button', { name: /^Back up/ })).toBeOnTheScreen();
  });

  it('is reachable if another section of Settings crashes', async () => {
    throwingSpy = jest.spyOn(entitlement, 'getPendingProductId').mockImplementation(throwError);
    await renderApp();
    await pressButton('Settings');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Back up/ })).toBeOnTheScreen();
  });
});
