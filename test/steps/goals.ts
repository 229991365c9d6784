import { buildStudyRecord, MATH } from '../builders';
import { renderApp } from '../renderApp';

/** Launches the app with `goals`, and 15 minutes of Math today. */
export function renderWithGoals(goals) {
  return renderApp({
    data: { subjects: [MATH], records: [buildStudyRecord({ minutes: 15 })], goals },
  });
}
