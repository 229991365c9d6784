import { MAX_BOOK_UNITS, type Book } from '../../src/domain/books/book';
import type { EntryKind } from '../../src/domain/books/progressEntry';
import type { Weekday } from '../../src/domain/dates/localDate';
import { DATA_SETS, type DataSetName } from './dataSets';

/** Each offset is in days from today. */
export interface PassProfile {
  totalUnits: number;
  startOffset: number;
  dailyQuota: number | null;
  weekdays?: Weekday[];
  /** How the records state their work. Defaults to `amount`. */
  entryKind?: EntryKind;
  /** With ranges: every record with this interval also reviews earlier units. */
  reviewInterval?: number;
  /** With ranges: the third record leaves out this many units. */
  skippedUnits?: number;
  initialUnits?: number;
  finishByOffset?: number;
  pauseOffset?: number;
  /** If omitted, the pass has no record today. */
  todayUnits?: number;
}

interface BookProfile extends Pick<Book, 'title' | 'subjectId' | 'unitLabel'> {
  passes: [PassProfile, ...PassProfile[]];
}

const SAMPLE_PROFILES: BookProfile[] = [
  {
    title: 'Calculus Drills',
    subjectId: 'math',
    unitLabel: 'pages',
    passes: [
      { totalUnits: 300, startOffset: -110, dailyQuota: 6 },
      { totalUnits: 300, startOffset: -14, dailyQuota: 10, finishByOffset: 23, todayUnits: 4 },
    ],
  },
  {
    title: 'Core Vocabulary',
    subjectId: 'english',
    unitLabel: 'words',
    passes: [
      {
        totalUnits: 1900,
        initialUnits: 800,
        startOffset: -10,
        dailyQuota: 50,
        todayUnits: 50,
        finishByOffset: 9,
        entryKind: 'range',
        reviewInterval: 2,
      },
    ],
  },
  {
    title: 'Mechanics Workbook',
    subjectId: 'physics',
    unitLabel: 'problems',
    passes: [
      {
        totalUnits: 180,
        startOffset: -32,
        dailyQuota: 4,
        weekdays: [0, 2, 5],
        entryKind: 'range',
        skippedUnits: 12,
      },
    ],
  },
  {
    title: 'World History Q&A',
    subjectId: 'history',
    unitLabel: 'chapters',
    passes: [{ totalUnits: 32, startOffset: -62, dailyQuota: 1, weekdays: [0, 6] }],
  },
  {
    title: 'Reading Practice',
    subjectId: 'english',
    unitLabel: 'problems',
    passes: [{ totalUnits: 60, startOffset: -11, dailyQuota: 2, weekdays: [1, 6] }],
  },
  {
    title: 'Vectors',
    subjectId: 'math',
    unitLabel: 'pages',
    passes: [
      {
        totalUnits: 160,
        initialUnits: 120,
        startOffset: -20,
        dailyQuota: null,
        weekdays: [6],
        entryKind: 'upTo',
      },
    ],
  },
  {
    title: 'Organic Chemistry',
    subjectId: 'chemistry',
    unitLabel: 'pages',
    passes: [{ totalUnits: 220, startOffset: -90, dailyQuota: 8, weekdays: [6], pauseOffset: -21 }],
  },
  {
    title: 'Grammar Basics',
    subjectId: 'english',
    unitLabel: 'chapters',
    passes: [{ totalUnits: 24, startOffset: -150, dailyQuota: 1, weekdays: [1, 3, 6] }],
  },
  {
    title: 'Algebra Review',
    subjectId: 'math',
    unitLabel: 'problems',
    passes: [{ totalUnits: 400, startOffset: -180, dailyQuota: 10 }],
  },
];

const LARGE_BOOK_COUNT = 50;
const FINISHED_BOOK_INTERVAL_DAYS = 40;

/** The benchmark sets have 8 books in progress, two of them as old as the set itself. */
export function listBookProfiles(name: DataSetName): BookProfile[] {
  if (name === 'sample') {
    return SAMPLE_PROFILES;
  }
  const firstOffset = 1 - DATA_SETS[name].dayCount;
  const buildProfile = (title: string, totalUnits: number, startOffset: number): BookProfile => ({
    title,
    subjectId: 'math',
    unitLabel: 'problems',
    passes: [{ totalUnits, startOffset, dailyQuota: 10, entryKind: 'range', reviewInterval: 4 }],
  });
  const profiles = [
    ...SAMPLE_PROFILES,
    buildProfile('Daily Arithmetic', MAX_BOOK_UNITS, firstOffset),
    buildProfile('Daily Geometry', MAX_BOOK_UNITS, firstOffset),
  ];
  const finishedCount = name === 'large' ? LARGE_BOOK_COUNT - profiles.length : 0;
  return [
    ...profiles,
    ...Array.from({ length: finishedCount }, (_, index) =>
      buildProfile(`Workbook ${index + 1}`, 300, firstOffset + index * FINISHED_BOOK_INTERVAL_DAYS),
    ),
  ];
}
