// What version 1 accepted. Version 1 is released, so these never change.
import { z } from 'zod';

const MAX_TIMESTAMP_MS = 8.64e15;

const id = z.string().min(1);
const date = z.iso.date();
const minutes = z.int().min(1).max(1440);
const unitCount = z.int().min(1).max(99_999);
const weekdays = z.array(z.int().min(0).max(6));

const planTemplate = z.object({
  title: z.string().min(1).max(60),
  subjectId: id,
  startTime: z.iso.time({ precision: -1 }).nullable(),
  plannedMinutes: minutes,
  reminderOffsetMin: z.int().min(0).max(1440).nullable(),
});

const seriesVersion = planTemplate.extend({
  rule: z.enum(['daily', 'weekly']),
  weekdays,
  startDate: date,
  untilDate: date.nullable(),
});

const bookPass = z.object({
  id,
  totalUnits: unitCount,
  initialUnits: z.int().min(0).max(99_999),
  quotaStart: date,
  finishByDate: date.nullable(),
  quotaRules: z.array(
    z.object({
      effectiveDate: date,
      dailyQuota: unitCount.nullable(),
      weekdays,
      paused: z.boolean(),
    }),
  ),
});

const goal = z.object({
  id,
  subjectId: id.nullable(),
  label: z.string().max(40),
  active: z.boolean(),
});

export const VERSION_1_SCHEMAS = {
  records: z.object({
    id,
    subjectId: id,
    date,
    startAt: z.iso.datetime({ local: true, precision: -1 }).nullable(),
    minutes,
    bookId: id.nullable(),
    bookPassId: id.nullable(),
    unitsDone: z.int().min(0).nullable(),
    note: z.string().max(500),
    planId: id.nullable(),
    source: z.enum(['manual', 'timer']),
  }),
  plans: planTemplate.extend({ id, date, seriesId: id.nullable(), done: z.boolean() }),
  planSeries: seriesVersion.extend({
    id,
    exceptions: z.array(date),
    earlierVersions: z.array(seriesVersion),
  }),
  books: z.object({
    id,
    title: z.string().min(1).max(100),
    subjectId: id,
    unitLabel: z.enum(['pages', 'problems', 'chapters']),
    coverFileName: z
      .string()
      .regex(/^[\w-]{1,64}\.[a-z]{3,4}$/)
      .nullable(),
    passes: z.array(bookPass).min(1),
  }),
  goals: z.discriminatedUnion('kind', [
    goal.extend({
      kind: z.enum(['dailyMinutes', 'weeklyMinutes']),
      targetMinutes: z.int().min(1),
      targetDate: z.null(),
    }),
    goal.extend({ kind: z.literal('dated'), targetMinutes: z.null(), targetDate: date }),
  ]),
  tests: z.object({
    id,
    name: z.string().min(1).max(60),
    type: z.enum(['regular', 'mock', 'pastPaper']),
    date,
    examYear: z.int().min(1900).max(2200).nullable(),
  }),
  testResults: z
    .object({
      id,
      testId: id,
      subjectId: id,
      score: z.number().min(0),
      maxScore: z.number().positive().max(9999),
      targetScore: z.number().min(0).nullable(),
      deviation: z.number().min(20).max(90).nullable(),
      rank: z.string().max(30).nullable(),
    })
    .refine(
      ({ score, targetScore, maxScore }) => Math.max(score, targetScore ?? 0) <= maxScore,
      'score and targetScore must not exceed maxScore',
    ),
  timerSession: z
    .object({
      subjectId: id.nullable(),
      bookId: id.nullable(),
      planId: id.nullable(),
      pomodoro: z
        .object({
          focusMinutes: z.int().min(1).max(180),
          breakMinutes: z.int().min(1).max(60),
          cycleCount: z.int().min(1).max(12),
        })
        .nullable(),
      // The one added limit: a start that no `Date` can hold has no zone, and would block the upgrade.
      startedAtMs: z.int().min(-MAX_TIMESTAMP_MS).max(MAX_TIMESTAMP_MS),
      status: z.enum(['running', 'paused', 'stopped']),
      statusChangedAtMs: z.int(),
      accumulatedMs: z.int().min(0),
    })
    .nullable(),
};

export type Version1<Name extends keyof typeof VERSION_1_SCHEMAS> = z.infer<
  (typeof VERSION_1_SCHEMAS)[Name]
>;
