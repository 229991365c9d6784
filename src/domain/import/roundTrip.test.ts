import fc from 'fast-check';
import { buildAppData, buildStudyRecord, buildSubject, TODAY } from '../../../test/builders';
import { buildImportedData } from '../../../test/builders/csvImport';
import { en } from '../../i18n/en';
import { ja } from '../../i18n/ja';
import { findById } from '../collections/entity';
import { listAllItems } from '../collections/monthlyLists';
import { addDays } from '../dates/localDate';
import { toLocalDateTime } from '../dates/studyDate';
import { formatCsv } from '../export/csv';
import { listRecordRows } from '../export/csvRows';
import { normalizeText, trimText } from '../input/textInput';
import { studyRecordSchema } from '../records/studyRecord';

const FRAGMENTS = [...'\'",;\t =+-@#1/:.数Ａ📘', 'Total', 'Date', 'Unset', 'true', '1-2', 'Math'];

const createTextArbitrary = (fragments, maxLength) =>
  fc.string({ unit: fc.constantFrom(...fragments), maxLength }).map(trimText);

const dataArbitrary = fc
  .record({
    names: fc.uniqueArray(createTextArbitrary(FRAGMENTS, 6).filter(Boolean), {
      minLength: 1,
      selector: normalizeText,
    }),
    dayStartHour: fc.nat(6),
    sessions: fc.array(
      fc.record({
        subjectIndex: fc.nat(),
        date: fc.nat(800).map(dayCount => addDays(TODAY, -dayCount)),
        time: fc.option(
          fc.nat(1439).map(minute => new Date(minute * 60_000).toISOString().slice(11, 16)),
        ),
        minutes: fc.integer({ min: 1, max: 1440 }),
        note: createTextArbitrary([...FRAGMENTS, '\n'], 12),
      }),
      { minLength: 1 },
    ),
  })
  .map(({ names, dayStartHour, sessions }) =>
    buildAppData({
      subjects: names.map((name, order) => buildSubject({ id: String(order), name, order })),
      records: sessions.map(({ subjectIndex, time, ...fields }) =>
        buildStudyRecord({
          ...fields,
          subjectId: String(subjectIndex % names.length),
          startAt: time && toLocalDateTime(fields.date, time, dayStartHour),
        }),
      ),
      settings: { dayStartHour },
    }),
  );

function exportRecords(data, messages) {
  const labels = {
    getSubject: id => findById(data.subjects, id),
    sources: messages.data.export.sources,
  };
  return formatCsv(messages.books.recordCsvHeaders, listRecordRows(data, labels));
}

function describeRecords({ records, subjects }) {
  return listAllItems(records)
    .map(record => studyRecordSchema.parse(record))
    .map(({ date, startAt, subjectId, minutes, note }) =>
      JSON.stringify([date, startAt, findById(subjects, subjectId).name, minutes, note]),
    )
    .sort();
}

const assertProperty = predicate =>
  fc.assert(fc.asyncProperty(dataArbitrary, predicate), { seed: 1, numRuns: 150 });

describe.each(Object.entries({ en, ja }))('the records CSV in %s', (_, messages) => {
  it('restores the dates, starts, subjects, minutes and notes on an empty install', () =>
    assertProperty(async data => {
      const importedData = await buildImportedData(exportRecords(data, messages));

      expect(describeRecords(importedData)).toEqual(describeRecords(data));
    }));

  it('adds nothing to the data that it was exported from', () =>
    assertProperty(async data => {
      expect(await buildImportedData(exportRecords(data, messages), { data })).toEqual(data);
    }));
});
