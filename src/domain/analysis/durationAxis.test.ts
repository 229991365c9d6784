import fc from 'fast-check';
import { calculateDurationAxis } from './durationAxis';

it.each([
  [5, { stepMinutes: 5, sectionCount: 2 }],
  [45, { stepMinutes: 15, sectionCount: 3 }],
  [230, { stepMinutes: 120, sectionCount: 2 }],
  [960, { stepMinutes: 360, sectionCount: 3 }],
  [6000, { stepMinutes: 2400, sectionCount: 3 }],
])('selects round sections for %i minutes', (maxMinutes, expected) => {
  expect(calculateDurationAxis(maxMinutes)).toEqual(expected);
});

it('covers any maxMinutes', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), maxMinutes => {
      const { stepMinutes, sectionCount } = calculateDurationAxis(maxMinutes);
      expect(stepMinutes * sectionCount).toBeGreaterThanOrEqual(maxMinutes);
    }),
  );
});
