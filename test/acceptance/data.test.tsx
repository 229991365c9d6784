import { screen } from '@testing-library/react-native';
import { deleteAllData, EMPTY_LISTS, renderAppWithData } from '../steps/data';

it('empties every list (acceptance check 12)', async () => {
  const app = await renderAppWithData();
  await deleteAllData();

  expect(screen.getByLabelText('Studied today: 0m')).toBeOnTheScreen();
  expect(await app.readStoredData()).toMatchObject(EMPTY_LISTS);
});
