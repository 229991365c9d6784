import { TODAY } from '../../../test/builders';
import { buildPastPaper, buildTestSheets } from '../../../test/builders/scores';
import { listTestItems } from './testList';

it('groups tests by type, newest first', () => {
  const tests = buildTestSheets([
    buildPastPaper(),
    { id: 'november', type: 'mock', date: '2026-11-01' },
    { id: 'october', type: 'regular', date: '2026-10-01' },
    { id: 'december', type: 'mock', date: '2026-12-01' },
  ]);

  expect(listTestItems(tests, TODAY).map(item => item.key)).toEqual([
    'trends',
    'heading/regular',
    'october',
    'heading/mock',
    'december',
    'november',
    'heading/pastPaper',
    'table/North Tech',
  ]);
});
