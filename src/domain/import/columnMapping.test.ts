import { createMapping, findMappingError } from './columnMapping';
import { parseTable } from './csvTable';

const suggestMapping = text => createMapping(parseTable(text));

describe('the date order', () => {
  const inferOrder = dates =>
    suggestMapping(`date,minutes\n${dates.map(date => `${date},30`).join('\n')}`).dateOrder;

  it.each([
    [['03/04/2025', '03/14/2025'], 'mdy'],
    [['03/04/2025', '14/03/2025'], 'dmy'],
    [['03.04.2025 09:00', '14.03.2025 09:00'], 'dmy'],
    [['03/04/2025', '05/04/2025'], null],
    [['25/03/04', '25/03/14'], null],
  ])('of %j is %s', (dates, expected) => {
    expect(inferOrder(dates).value).toBe(expected);
  });

  it('is settled by the last of many rows', () => {
    expect(inferOrder([...Array(500).fill('03/04/2025'), '13/04/2025']).value).toBe('dmy');
  });

  it('has an example whose readings differ', () => {
    expect(inferOrder(['04/04/2025', '05/04/2025']).example).toBe('05/04/2025');
  });

  it("keeps the student's choice when another column changes", () => {
    const table = parseTable('date,minutes,memo\n03/04/2025,30,Limits');
    const mapping = createMapping(table);
    const previous = { ...mapping, dateOrder: { ...mapping.dateOrder, value: 'dmy' } };
    const selection = { ...mapping, columns: { ...mapping.columns, note: null } };

    expect(createMapping(table, selection, previous).dateOrder.value).toBe('dmy');
  });
});

describe('the duration unit', () => {
  it.each([
    ['Study hours', [1, 2], 'hours'],
    ['duration_min', [1, 2], 'minutes'],
    ['学習時間（分）', [1, 2], 'minutes'],
    ['durationSeconds', [600], 'seconds'],
    ['時間', [10, 45], 'minutes'],
    ['時間', [1.5, 2], 'hours'],
    ['時間', [1, 2], null],
    ['Duration', [900, 1200], null],
    ['Duration', [1500, 3600], null],
  ])('under "%s" of %j is %s', (header, amounts, expected) => {
    const text = `date,${header}\n${amounts.map(amount => `2025-03-04,${amount}`).join('\n')}`;

    expect(suggestMapping(text).durationUnit.value).toBe(expected);
  });
});

describe('findMappingError', () => {
  it.each([
    ['noYear', 'ｱｸﾃｨﾋﾞﾃｨの種類,記録時間,開始,終了\n数学,01:30,03月 4日 09:05,03月 4日 10:35'],
    ['noYear', 'date,minutes\n3/4,30'],
    ['noDateColumn', 'subject,minutes\nMath,30'],
    ['noDateColumn', 'subject,start,end\nMath,9:00,10:00'],
    ['noDurationColumn', 'date,subject,score\n2025-03-04,Math,80'],
    ['ambiguousFormat', 'date,minutes\n03/04/2025,30'],
  ])('reports %s (case %#)', (expected, text) => {
    expect(findMappingError(parseTable(text), suggestMapping(text))).toBe(expected);
  });
});
