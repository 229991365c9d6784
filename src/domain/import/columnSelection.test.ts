import { listPreviewRows } from '../../../test/builders/csvImport';
import { suggestColumns } from './columnSelection';
import { parseTable } from './csvTable';

const suggestSelection = text => suggestColumns(parseTable(text));

async function listMinutes(header, ...rows) {
  const text = [`date,subject,${header}`, ...rows.map(row => `2025-03-04,Math,${row}`)].join('\n');
  return (await listPreviewRows(text)).map(([, , , minutes]) => minutes);
}

describe('an hours and a minutes column', () => {
  it.each(['Hours,Minutes', 'Study hours,Study minutes', '時間,分', '勉強時間(時間),勉強時間(分)'])(
    'add up under %s',
    async header => {
      expect(await listMinutes(header, '1,30', '0,45', '2,')).toEqual([90, 45, 120]);
    },
  );

  it.each([
    ['the same duration', 'Hours,Minutes', ['1.5,90', '1,60']],
    ['a running total', 'Minutes,Hours', ['90,1.5', '60,2.5']],
    ['a start', '時間,分', ['9:00,90', '10:30,60']],
  ])('do not add up if the hours are %s', async (_, header, rows) => {
    expect(await listMinutes(header, ...rows)).toEqual([90, 60]);
  });
});

describe('a Time column', () => {
  it('is the start beside a duration', () => {
    const { columns } = suggestSelection('Date,Time,Minutes\n2025-03-04,9:05,30');

    expect(columns).toMatchObject({ start: 1, duration: 2 });
  });

  it.each(['19:00', '7:00 PM'])('is the start if it holds %s', time => {
    const { columns } = suggestSelection(`Date,Time\n2025-03-04,9:00\n2025-03-05,${time}`);

    expect(columns).toMatchObject({ start: 1, duration: null });
  });

  it('is otherwise the duration', async () => {
    expect(await listMinutes('Time', '1:30', '10:00')).toEqual([90, 600]);
  });
});

describe('the suggested columns', () => {
  it('take Total over end minus start, which includes a break', async () => {
    expect(await listMinutes('Start,End,Break,Total', '9:00,12:00,0:30,2:30')).toEqual([150]);
  });

  it.each(['Total pages', 'Cumulative', '累計'])('do not take %s as the duration', header => {
    expect(suggestSelection(`Date,${header}\n2025-03-04,90`).columns.duration).toBeNull();
  });

  it('take a Project column of durations as a subject', async () => {
    expect(await listPreviewRows('Date,Math,Project,Total\n2025-03-04,30,60,90')).toEqual([
      ['2025-03-04', null, 'Math', 30, ''],
      ['2025-03-04', null, 'Project', 60, ''],
    ]);
  });

  it.each(['Hours', '勉強時間'])('take the subject columns that add up to %s', async header => {
    expect(await listPreviewRows(`Date,Math,Art,${header}\n2025-03-04,0.5,1,1.5`)).toEqual([
      ['2025-03-04', null, 'Math', 30, ''],
      ['2025-03-04', null, 'Art', 60, ''],
    ]);
  });

  it('take a duration that the other numbers do not add up to', async () => {
    expect(await listPreviewRows('Date,Right,Wrong,Minutes\n2025-03-04,18,2,45')).toEqual([
      ['2025-03-04', null, 'Other', 45, ''],
    ]);
  });

  it('take timestamps under Start date and End date', async () => {
    expect(await listPreviewRows('Start date,End date\n2025-03-04 09:00,2025-03-04 10:00')).toEqual(
      [['2025-03-04', '2025-03-04T09:00', 'Other', 60, '']],
    );
  });

  it('take Total as the duration of a daily log', () => {
    expect(suggestSelection('Date,Total\n2025-03-04,90').columns.duration).toBe(1);
  });

  it('find the date by its values under an empty header', () => {
    expect(suggestSelection(',Math,Art\n2025-03-04,30,45').columns.date).toBe(0);
  });

  it("read each subject column in its header's unit", async () => {
    expect(await listPreviewRows('日付,Math (h),英語（分）\n2025-03-04,2,20')).toEqual([
      ['2025-03-04', null, 'Math', 120, ''],
      ['2025-03-04', null, '英語', 20, ''],
    ]);
  });
});
