import { formatBackupFile } from '../../src/domain/backup/backupFile';
import { buildBook, buildBookRecord } from './books';
import { buildMinutesGoal } from './goals';
import { buildPlan, buildPlanSeries } from './plans';
import { buildTest, buildTestResult } from './scores';
import { buildAppData, MATH } from '.';

export const BACKUP_DATE = '2027-01-05';
export const COVERS = { 'calculus.jpg': 'Y2FsY3VsdXM=' };

/** An argument for `buildAppData` with one entity in every list. Today has 45 minutes of Math. */
export const COMPLETE_DATA = {
  subjects: [MATH],
  records: [buildBookRecord({ id: 'record', minutes: 45, planId: 'plan' })],
  plans: [buildPlan({ id: 'plan' })],
  planSeries: [buildPlanSeries()],
  books: [buildBook({ coverFileName: 'calculus.jpg' })],
  goals: [buildMinutesGoal({ subjectId: MATH.id })],
  tests: [buildTest()],
  testResults: [buildTestResult()],
};

/** Returns the file that the app writes for `buildAppData(data)`. */
export function buildBackupText(data = COMPLETE_DATA, covers = COVERS) {
  const options = { date: BACKUP_DATE, missingSubjectName: 'Unknown subject' };
  return formatBackupFile(buildAppData(data), covers, options);
}

/** Returns the backup of COMPLETE_DATA with top-level fields and `lists` replaced, unvalidated. */
export function buildEditedBackupText({ lists = {}, ...fields }) {
  const file = JSON.parse(buildBackupText());
  return JSON.stringify({ ...file, ...fields, lists: { ...file.lists, ...lists } });
}
