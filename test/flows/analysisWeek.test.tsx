import { screen } from '@testing-library/react-native';
import { ENGLISH, TODAY } from '../builders';
import { createFakeServices } from '../fakes';
import { pressButton } from '../interactions';
import { openAnalysis } from '../steps/analysis';
import { readTimeline } from '../steps/charts';

const MORNING = { date: '2027-01-05', startAt: '2027-01-05T07:30', minutes: 30, note: 'Limits' };
const EVENING = { startAt: `${TODAY}T20:00`, minutes: 90, subjectId: ENGLISH.id };
const PAST_MIDNIGHT = { startAt: `${TODAY}T23:30`, minutes: 90 };

describe('Your week', () => {
  beforeEach(() => openAnalysis([MORNING, EVENING]));

  it("draws each session in its day's row, at its time and in its subject's colour", () => {
    expect(readTimeline(6, 24).blocks).toEqual([
      { rowIndex: 1, startHour: 7.5, endHour: 8, color: '#3B7BF0' },
      { rowIndex: 4, startHour: 20, endHour: 21.5, color: '#E5484D' },
    ]);
  });

  it('names the hour with the most study', () => {
    expect(screen.getByText('Most at 20:00–21:00')).toBeOnTheScreen();
  });

  it('replaces Time of day and By weekday', () => {
    expect(screen.queryAllByText(/^(Time of day|By weekday)$/)).toEqual([]);
  });

  it('opens the Day Review of a tapped row', async () => {
    await pressButton('Tuesday, January 5, Math 30m from 07:30');

    expect(screen.getByText('Limits')).toBeOnTheScreen();
  });
});

describe('90 minutes from 23:30', () => {
  it('end at midnight with an arrow if the day ends then', async () => {
    await openAnalysis([PAST_MIDNIGHT], { settings: { dayStartHour: 0 } });

    expect(readTimeline(6, 24)).toMatchObject({ blocks: [{ endHour: 24 }], hasArrow: true });
  });

  it("have the arrow in Day Review's timeline too", async () => {
    await openAnalysis([PAST_MIDNIGHT], { settings: { dayStartHour: 0 } });
    await pressButton(/^Friday, January 8,/);

    expect(readTimeline(6, 24)).toMatchObject({ blocks: [{ rowIndex: 0 }], hasArrow: true });
  });

  it('extend the axis if the day ends at 4:00', async () => {
    await openAnalysis([PAST_MIDNIGHT], { settings: { dayStartHour: 4 } });

    expect(readTimeline(6, 27)).toMatchObject({ blocks: [{ endHour: 25 }], hasArrow: false });
  });
});

it('labels the hours in the 12-hour clock', async () => {
  const services = createFakeServices();
  services.deviceLocale.uses24HourClock = () => false;
  await openAnalysis([EVENING], { services });

  expect(screen.getByText('Most at 8:00 PM–9:00 PM')).toBeOnTheScreen();
  expect(readTimeline(6, 24).axisLabels.join().replaceAll('\u00A0', ' ')).toBe(
    '6 AM,9 AM,12 PM,3 PM,6 PM,9 PM,12 AM',
  );
});
