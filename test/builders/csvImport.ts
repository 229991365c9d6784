import { readFileSync } from 'node:fs';
import { createMapping } from '../../src/domain/import/columnMapping';
import { parseTable } from '../../src/domain/import/csvTable';
import { addImport } from '../../src/domain/import/importHistory';
import { createPreview } from '../../src/domain/import/importPreview';
import { buildAppData, TODAY } from '.';

export function readImportFixture(name) {
  return readFileSync(`${__dirname}/../fixtures/import/${name}.csv`, 'utf8');
}

/** Reads `text` with the suggested mapping. */
export function buildPreview(text, { data = buildAppData(), onProgress, ...overrides } = {}) {
  const table = parseTable(text);
  const inputs = {
    ...data,
    table,
    mapping: createMapping(table),
    today: TODAY,
    dayStartHour: data.settings.dayStartHour,
    defaultSubjectId: null,
    otherSubjectName: 'Other',
    ...overrides,
  };
  return createPreview(inputs, onProgress);
}

/** Returns `[date, startAt, subject name, minutes, note]` for each record that `text` would add. */
export async function listPreviewRows(text, options = {}) {
  const { entries } = await buildPreview(text, options);
  return entries.map(({ session: { date, startAt, minutes, note }, subject }) => [
    date,
    startAt,
    subject.name,
    minutes,
    note,
  ]);
}

/** Returns `data` after an import of all of `text`. */
export async function buildImportedData(
  text,
  { data = buildAppData(), importedAtMs = 1, ...options } = {},
) {
  const { entries } = await buildPreview(text, { data, ...options });
  return { ...data, ...addImport(data, entries, importedAtMs) };
}
