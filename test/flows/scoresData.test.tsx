import { parseBackupFile } from '../../src/domain/backup/backupFile';
import { buildBackupText } from '../builders/data';
import { buildPastPaper, buildScoreData } from '../builders/scores';
import { renderApp } from '../renderApp';
import { openSettingsRow, pressTaskButton } from '../steps/data';

const DATA = buildScoreData([
  {
    deviation: 58.4,
    rank: '12345/380000',
    note: '=C, again',
    results: [{ classAverage: 104.5, targetDeviation: 60 }],
  },
  buildPastPaper({ passMark: 470 }),
  { name: 'Finals', date: '2027-01-22', results: [{ score: null, targetScore: 140 }] },
]);

it('exports the result sheet after the columns of version 1, and a missing score as empty', async () => {
  const { services } = await renderApp({ data: DATA });
  await openSettingsRow('Export as CSV');
  await pressTaskButton('Test results');

  expect(services.fileExchange.temporaryFiles[0].text.split('\r\n')).toEqual([
    '\ufeffDate,Test,Type,Exam year,Subject,Score,Max score,Score (%),Target score,Deviation value,Rank,Class average,Target deviation value,Overall deviation value,Overall rank,Pass mark,Note',
    `2027-01-08,January mock,Mock,,Math,130,200,65,,,,104.5,60,58.4,'12345/380000,,"'=C, again"`,
    '2027-01-08,North Tech,Past paper,2024,Math,480,800,60,,,,,,,,470,',
    '2027-01-22,Finals,Mock,,Math,,200,,140,,,,,,,,',
  ]);
});

it('reads every field of the tests back from a backup', () => {
  const { lists } = parseBackupFile(buildBackupText(DATA, {})).backup;

  expect(lists).toMatchObject({
    tests: [
      { deviation: 58.4, rank: '12345/380000', note: '=C, again' },
      { passMark: 470 },
      { date: '2027-01-22' },
    ],
    testResults: [
      { classAverage: 104.5, targetDeviation: 60 },
      { score: 480 },
      { score: null, targetScore: 140 },
    ],
  });
});
