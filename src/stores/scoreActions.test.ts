import { createStore } from 'zustand';
import { SUBJECT_INPUT_SCHEMA, TODAY } from '../../test/builders';
import { buildPastPaper, buildScoreData } from '../../test/builders/scores';
import { createFixtureStorage } from '../../test/fixtures/createFixtureStorage';
import halfYearFixture from '../../test/fixtures/half-year-v1.json';
import { toResultRow } from '../domain/scores/resultRows';
import { findTestEntities } from '../domain/scores/testChanges';
import { createTestFormSchema } from '../domain/scores/testForm';
import { toTestFormInput } from '../domain/scores/testFormInput';
import { en } from '../i18n/en';
import { openAppStore } from './appStore';
import { saveTest } from './scoreActions';

/** Reads the test `testId` as its editor does. `saveForm` saves `input` as it is then. */
function openForm(store, testId = '0') {
  const original = findTestEntities(store.getState(), testId);
  const input = toTestFormInput(original, store.getState().subjects);
  const schema = createTestFormSchema({
    storedTest: original.test,
    today: TODAY,
    subjectSchema: SUBJECT_INPUT_SCHEMA,
    messages: en.scores.errors,
  });
  return { input, saveForm: () => saveTest(store, schema.parse(input), original) };
}

const createScoreStore = overridesList => createStore(() => buildScoreData(overridesList));

describe('an untouched form', () => {
  function saveEveryTest(store) {
    store.getState().tests.forEach(test => openForm(store, test.id).saveForm());
  }

  it('leaves each field and the order of the results equal', () => {
    const store = createScoreStore([
      {
        deviation: 58.4,
        rank: '8214',
        note: 'Grade C',
        results: [
          { subjectId: 'english', score: null },
          { classAverage: 99.5, targetDeviation: 60 },
        ],
      },
      buildPastPaper({ passMark: 100, results: [{ deviation: 55, rank: '12' }] }),
      { date: '2027-01-22', results: [{ score: null, targetScore: 140 }] },
    ]);
    const expected = store.getState();
    saveEveryTest(store);

    expect(store.getState()).toEqual(expected);
  });

  it('leaves the tests of version 1 equal', async () => {
    const { subjects, tests, testResults } = (
      await openAppStore(createFixtureStorage(halfYearFixture))
    ).getState();
    const store = createStore(() => ({ subjects, tests, testResults }));
    saveEveryTest(store);

    expect(tests).toHaveLength(11);
    expect(store.getState()).toEqual({ subjects, tests, testResults });
  });
});

describe('a form that was open during another save', () => {
  function openTwoForms() {
    const store = createScoreStore([{}]);
    return { store, staleForm: openForm(store), otherForm: openForm(store) };
  }

  it('changes only its own fields', () => {
    const { store, staleForm, otherForm } = openTwoForms();
    otherForm.input.note = 'Grade C';
    otherForm.input.rows[0].score = '150';
    otherForm.saveForm();
    staleForm.input.name = 'Renamed';
    staleForm.input.rows[0].rank = '12';
    staleForm.saveForm();

    expect(store.getState()).toMatchObject({
      tests: [{ name: 'Renamed', note: 'Grade C' }],
      testResults: [{ score: 150, rank: '12' }],
    });
  });

  it('undoes neither an added nor a removed row', () => {
    const { store, staleForm, otherForm } = openTwoForms();
    otherForm.input.rows = [toResultRow({ subjectId: 'english', score: 70 })];
    otherForm.saveForm();
    staleForm.saveForm();

    expect(store.getState().testResults).toMatchObject([{ subjectId: 'english', score: 70 }]);
  });

  it('never stores a score above the max score', () => {
    const { store, staleForm, otherForm } = openTwoForms();
    otherForm.input.rows[0].maxScore = '150';
    otherForm.saveForm();
    staleForm.input.rows[0].score = '180';
    staleForm.saveForm();

    expect(store.getState().testResults).toMatchObject([{ score: 180, maxScore: 200 }]);
  });
});

describe('an edited pass mark', () => {
  function editFirstPaper(papers, fields) {
    const store = createScoreStore(
      papers.map(paper => buildPastPaper({ passMark: 480, ...paper })),
    );
    const { input, saveForm } = openForm(store);
    Object.assign(input, fields);
    saveForm();
    return store.getState().tests.map(test => test.passMark);
  }

  it.each([
    ['495', [495, 495]],
    ['', [null, null]],
  ])('of %j applies to each attempt at the paper', (passMark, expected) => {
    expect(editFirstPaper([{}, {}], { passMark })).toEqual(expected);
  });

  it.each([
    [{ examYear: 2023 }, 480],
    [{ name: 'South' }, 480],
    [{ passMark: 120 }, 120],
  ])('does not apply to an attempt with %j', (otherPaper, expected) => {
    expect(editFirstPaper([{}, otherPaper], { passMark: '495' })).toEqual([495, expected]);
  });

  it('does not apply to the previous year of an attempt whose year changes', () => {
    expect(editFirstPaper([{}, {}], { examYear: '2023', passMark: '495' })).toEqual([495, 480]);
  });
});
