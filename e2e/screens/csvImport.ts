import { expect } from '@playwright/test';
import { clickButtons } from '../preview';
import { chooseFile } from './data';

const SUBJECTS = [
  'Math',
  'English',
  'Sleep',
  'Math',
  'Introduction to Machine Learning part 2',
  '',
];

/** Returns a tracker's export with `rowCount` sessions, three a day, and three rows to leave out. */
function buildTrackerCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const start = new Date(Date.UTC(2026, 5, 20, 22 - index * 8)).toISOString().slice(0, 16);
    const note = index % 2 ? '' : 'Integration by parts';
    return `${SUBJECTS[index % SUBJECTS.length]},${start},${25 + (index % 7) * 10},${note}`;
  });
  const skippedRows = ['Math,2026-06-21T09:00,0,', 'Math,someday,30,', 'Math,2030-01-01T09:00,30,'];
  return ['Project,Start time,Minutes,Description', ...rows, ...skippedRows].join('\n');
}

/** Opens Import from Home, and picks a file that holds `content`. */
export async function openCsv(page, content) {
  await clickButtons(page, 'Settings', 'Import from CSV');
  await chooseFile(page, { name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

const createScreen = (name, content, dataSets = ['empty']) => ({
  name,
  dataSets,
  navigate: page => openCsv(page, content),
});

export const importScreens = [
  { name: 'import', dataSets: ['empty'], navigate: page => clickButtons(page, 'Import from CSV') },
  createScreen('import-preview', buildTrackerCsv(1200), ['sample']),
  createScreen('import-questions', 'Date,Math,English\n03/04/2025,2,1'),
  createScreen('import-encoding', [0x93, 0xfa, 0x95, 0x74]),
  createScreen('import-no-duration', 'Date,Subject,Amount\n2025-03-04,Math,30'),
  {
    name: 'import-result',
    dataSets: ['empty'],
    async navigate(page) {
      await openCsv(page, buildTrackerCsv(1200));
      await clickButtons(page, 'Import 1200 records');
      await expect(page.getByText('1200 records imported')).toBeVisible();
    },
  },
];
