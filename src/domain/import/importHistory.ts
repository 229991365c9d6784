import type { AppData } from '../appData';
import { groupBy } from '../collections/aggregate';
import { findById } from '../collections/entity';
import { groupByMonth, listAllItems } from '../collections/monthlyLists';
import { sumRecordMinutes, type StudyRecord } from '../records/studyRecord';
import { isSubjectReferenced } from '../subjects/subjectUsage';
import { createRecordId, getImportedAtMs, isImportedId } from './importIds';
import type { ImportEntry } from './importPreview';

type ImportChanges = Pick<AppData, 'subjects' | 'records'>;

/** What is still stored of one import. */
export interface PastImport {
  importedAtMs: number;
  recordCount: number;
  minutes: number;
}

/** Unlike `createRecord`, it links no record to a plan. */
export function addImport(
  data: AppData,
  entries: readonly ImportEntry[],
  importedAtMs: number,
): ImportChanges {
  const newRecords = entries.map(({ session, subject }, index): StudyRecord => ({
    id: createRecordId(importedAtMs, index),
    subjectId: subject.id,
    date: session.date,
    startAt: session.startAt,
    minutes: session.minutes,
    bookId: null,
    bookPassId: null,
    progressEntries: [],
    note: session.note,
    planId: null,
    source: 'import',
  }));
  // Many trackers export newest first, and a month's last record counts as its most recent.
  if ((newRecords[0]?.date ?? '') > (newRecords.at(-1)?.date ?? '')) {
    newRecords.reverse();
  }
  const records = { ...data.records };
  for (const [month, monthRecords] of Object.entries(groupByMonth(newRecords))) {
    records[month] = (records[month] ?? []).concat(monthRecords);
  }
  const newSubjects = [...new Set(entries.map(entry => entry.subject))].filter(
    subject => !findById(data.subjects, subject.id),
  );
  return { records, subjects: [...data.subjects, ...newSubjects] };
}

/** Also removes each subject of the removed records that an import created and nothing else uses. */
export function removeImport(data: AppData, importedAtMs: number): ImportChanges {
  const isRemoved = (record: StudyRecord) => getImportedAtMs(record.id) === importedAtMs;
  const removedRecords = listAllItems(data.records).filter(isRemoved);
  const records = { ...data.records };
  for (const month of Object.keys(groupByMonth(removedRecords))) {
    records[month] = (records[month] ?? []).filter(record => !isRemoved(record));
  }
  const importedIds = new Set(removedRecords.map(record => record.subjectId).filter(isImportedId));
  const subjects = data.subjects.filter(
    ({ id }) => !importedIds.has(id) || isSubjectReferenced({ ...data, records }, id),
  );
  return { records, subjects };
}

/** Orders newest first. */
export function listPastImports(records: AppData['records']): PastImport[] {
  return [...groupBy(listAllItems(records), record => getImportedAtMs(record.id))]
    .flatMap(([importedAtMs, group]) =>
      importedAtMs
        ? { importedAtMs, recordCount: group.length, minutes: sumRecordMinutes(group) }
        : [],
    )
    .sort((first, second) => second.importedAtMs - first.importedAtMs);
}
