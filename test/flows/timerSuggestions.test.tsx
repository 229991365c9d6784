import { screen } from '@testing-library/react-native';
import { buildSubject, MATH } from '../builders';
import { buildBook } from '../builders/books';
import { buildPlan } from '../builders/plans';
import { openTab, pressButton } from '../interactions';
import { renderTimerApp } from '../steps/timer';

describe('the list under an idle timer', () => {
  it('starts a book with one tap', async () => {
    const app = await renderTimerApp({ books: [buildBook()] });
    await openTab('Timer');
    await pressButton('Start timer for Calculus Drills');

    expect((await app.readStoredData()).timerSession).toMatchObject({
      bookId: 'calculus',
      status: 'running',
    });
  });

  it.each([
    ['Math · 10 pages to go', { books: [buildBook()] }],
    ['Planned for 16:00', { plans: [buildPlan({ startTime: '16:00', title: '' })] }],
    ['16:00 · Integrals', { plans: [buildPlan({ startTime: '16:00' })] }],
  ])('gives the reason "%s"', async (expectedText, data) => {
    await renderTimerApp(data);
    await openTab('Timer');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows five rows until more are requested', async () => {
    const otherSubjects = [...'ABCDEFG'].map(name => buildSubject({ id: name, name }));
    const listRows = () => screen.getAllByRole('button', { name: /^Start timer for/ });
    await renderTimerApp({ subjects: [MATH, ...otherSubjects] });
    await openTab('Timer');
    expect(listRows()).toHaveLength(5);

    await pressButton(/^Show /);
    expect(listRows()).toHaveLength(8);
  });
});
