import { screen } from '@testing-library/react-native';
import { buildStudyRecord, ENGLISH, MATH } from '../builders';
import { buildMinutesGoal } from '../builders/goals';
import { buildPlanSeries } from '../builders/plans';
import { doublePressButton, enterText, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';

async function openSubjects(data = { subjects: [MATH, ENGLISH] }) {
  const app = await renderApp({ data });
  await pressButton('Settings');
  await pressButton('Subjects');
  return app;
}

async function addSubjectNamed(name) {
  await pressButton('Add subject');
  await enterText('Subject name', name);
  await pressButton('Save');
}

it('adds a subject with a trimmed name and the next colour', async () => {
  const app = await openSubjects();
  await addSubjectNamed(' Physics ');

  expect((await app.readStoredData()).subjects[2]).toMatchObject({
    name: 'Physics',
    color: '#1F9D62',
  });
});

it('opens no second editor on a double tap of Save', async () => {
  const app = await openSubjects({ subjects: [] });
  await pressButton('Add subject');
  await enterText('Subject name', 'Physics');
  await doublePressButton('Save', 'Add subject');

  expect((await app.readStoredData()).subjects).toHaveLength(1);
  expect(screen.queryByLabelText('Subject name')).toBeNull();
});

it.each(['math', ' Math ', 'ＭＡＴＨ'])('rejects %j as a duplicate of Math', async name => {
  await openSubjects();
  await addSubjectNamed(name);

  expect(screen.getByText('You already have a subject with this name.')).toBeOnTheScreen();
});

it.each([' ', 'a'.repeat(31)])('rejects the name %j for its length', async name => {
  await openSubjects();
  await addSubjectNamed(name);

  expect(screen.getByText('Enter a name of 1 to 30 characters.')).toBeOnTheScreen();
});

it('saves an edited name and colour', async () => {
  const app = await openSubjects();
  await pressButton('Edit Math');
  await enterText('Subject name', 'Calculus');
  await selectOption('Purple');
  await pressButton('Save');

  expect((await app.readStoredData()).subjects[0]).toEqual({
    ...MATH,
    name: 'Calculus',
    color: '#9160E0',
  });
});

it('reorders subjects', async () => {
  await openSubjects();
  await pressButton('Move English up');

  expect(screen.getAllByRole('button', { name: /^Edit / })[0]).toHaveAccessibleName('Edit English');
});

it('archives a subject', async () => {
  await openSubjects();
  await pressButton('Edit Math');
  await pressButton('Archive subject');

  expect(screen.getByRole('button', { name: 'Restore Math' })).toBeOnTheScreen();
});

describe('archiving a subject with a goal and a reminder', () => {
  async function requestArchive() {
    const app = await openSubjects({
      subjects: [MATH],
      goals: [buildMinutesGoal({ subjectId: MATH.id })],
      planSeries: [
        buildPlanSeries({
          title: 'Drills',
          startTime: '19:00',
          reminderOffsetMin: 10,
          untilDate: null,
        }),
      ],
    });
    await pressButton('Edit Math');
    await pressButton('Archive subject');
    return app;
  }

  it('names both first', async () => {
    await requestArchive();

    expect(
      screen.getByText('These are on hold until you restore it. Goal: 1h a day Reminders: Drills'),
    ).toBeOnTheScreen();
  });

  it.each([
    [true, 'Archive'],
    [false, 'Cancel'],
  ])('stores archived as %s after %s', async (archived, buttonName) => {
    const app = await requestArchive();
    await pressButton(buttonName);

    expect((await app.readStoredData()).subjects).toEqual([{ ...MATH, archived }]);
  });
});

it('deletes an unreferenced subject after confirmation', async () => {
  const app = await openSubjects();
  await pressButton('Edit Math');
  await pressButton('Delete subject');
  await pressButton('Delete');

  expect((await app.readStoredData()).subjects).toEqual([ENGLISH]);
  expect(screen.getByRole('heading', { name: 'Subjects' })).toBeOnTheScreen();
});

it('offers no Delete for a subject that has a record', async () => {
  await openSubjects({ subjects: [MATH], records: [buildStudyRecord()] });
  await pressButton('Edit Math');

  expect(screen.queryByRole('button', { name: 'Delete subject' })).toBeNull();
});

describe('an archived subject', () => {
  const data = { subjects: [{ ...MATH, archived: true }, ENGLISH], records: [buildStudyRecord()] };

  it('is absent from the subject picker', async () => {
    await renderApp({ data });
    await pressButton('+ Record');

    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Math' })).toBeNull();
  });

  it('stays in the chart', async () => {
    await renderApp({ data });

    expect(screen.getByRole('button', { name: 'Today: 30m, Math 30m' })).toBeOnTheScreen();
  });

  it('is restored instead of a new subject with its name', async () => {
    await openSubjects(data);
    await pressButton('Add subject');
    await enterText('Subject name', 'math');
    await pressButton('Restore Math');

    expect(screen.getByRole('button', { name: 'Edit Math' })).toBeOnTheScreen();
  });

  it('can be restored', async () => {
    await openSubjects(data);
    await pressButton('Restore Math');

    expect(screen.getByRole('button', { name: 'Edit Math' })).toBeOnTheScreen();
  });
});

it('closes only the editor on a double tap of Archive subject', async () => {
  await openSubjects({ subjects: [MATH] });
  await pressButton('Edit Math');
  await doublePressButton('Archive subject', 'Add subject');

  expect(screen.getByRole('heading', { name: 'Subjects' })).toBeOnTheScreen();
});
