import fc from 'fast-check';
import { calculateDurationAxis } from './durationAxis';

it.each([
  [5, { stepMinutes: 5, sectionCount: 2 }],
  [45, { stepMinutes: 15, sectionCount: 3 }],
  [230, { stepMinutes: 120, sectionCount: 2 }],
  [960, { stepMinutes: 360, sectionCount: 3 }],
  [6000, { stepMinutes: 2400, sectionCount: 3 }],
])('selects round sections for %i minutes', (maxMinutes, expected) => {
  expect(calculateDurationAxis(maxMinutes, 3)).toEqual(expected);
});

it('selects a smaller step when maxSectionCount allows it', () => {
  expect(calculateDurationAxis(245, 5)).toEqual({ stepMinutes: 60, sectionCount: 5 });
});

it('covers any maxMinutes', () => {
  fc.assert(
    fc.property(
      fc.nat(1_000_000),
      fc.integer({ min: 2, max: 6 }),
      (maxMinutes, maxSectionCount) => {
        const { stepMinutes, sectionCount } = calculateDurationAxis(maxMinutes, maxSectionCount);
        expect(stepMinutes * sectionCount).toBeGreaterThanOrEqual(maxMinutes);
      },
    ),
  );
});
