import { screen } from '@testing-library/react-native';
import { YESTERDAY } from '../builders';
import { pressButton } from '../interactions';
import { logNewRecord, openBookDetail, renderWithBook } from '../steps/books';

describe('acceptance check 7: 4 pages yesterday against a quota of 10', () => {
  const unitsByDate = { [YESTERDAY]: 4 };

  it('shows yesterday as incomplete and requires 10 today', async () => {
    await openBookDetail({ unitsByDate });

    expect(screen.getByLabelText('Yesterday, 4 of 10, Incomplete')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, 0 of 10, 10 to go')).toBeOnTheScreen();
  });

  it('shows the quota and the incomplete day on Home', async () => {
    await renderWithBook({ unitsByDate });

    expect(
      screen.getByLabelText('Calculus Drills, 0 of 10 pages, 1 day incomplete'),
    ).toBeOnTheScreen();
  });

  it('leaves yesterday incomplete after 16 pages today', async () => {
    await openBookDetail({ unitsByDate });
    await logNewRecord('16');

    expect(screen.getByLabelText('Today, 16 of 10, Done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yesterday, 4 of 10, Incomplete')).toBeOnTheScreen();
  });

  it('marks yesterday done after 6 more pages dated yesterday', async () => {
    await openBookDetail({ unitsByDate });
    await pressButton('Yesterday, 4 of 10, Incomplete');
    await pressButton('Save');

    expect(screen.getByLabelText('Yesterday, 10 of 10, Done')).toBeOnTheScreen();
  });
});
