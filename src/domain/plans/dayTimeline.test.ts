import { buildStudyRecord } from '../../../test/builders';
import { buildPlan } from '../../../test/builders/plans';
import { listTimelineBlocks } from './dayTimeline';

describe('listTimelineBlocks', () => {
  it('measures the offset from dayStartHour', () => {
    expect(listTimelineBlocks([buildPlan({ startTime: '01:30' })], 4)).toMatchObject([
      { offsetMinutes: 1290, minutes: 60, isTruncated: false },
    ]);
  });

  it('truncates a record at the end of the study date', () => {
    const record = buildStudyRecord({ startAt: '2027-01-08T23:30', minutes: 90 });

    expect(listTimelineBlocks([record], 0)).toMatchObject([
      { offsetMinutes: 1410, minutes: 30, isTruncated: true },
    ]);
  });

  it('omits items without a start time', () => {
    expect(listTimelineBlocks([buildPlan(), buildStudyRecord()], 0)).toEqual([]);
  });
});
