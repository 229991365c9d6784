import type { AppData } from '../../src/domain/appData';
import { addDays } from '../../src/domain/dates/localDate';
import type { GeneratorContext } from './dataSets';

export function addGoals(data: AppData, { today, range }: GeneratorContext): AppData {
  const rule = {
    effectiveDate: range.startDate,
    weekdayTargets: [],
    paused: false,
    suspended: false,
  };
  const datedGoal = { kind: 'dated', subjectId: null, active: true } as const;
  return {
    ...data,
    goals: [
      {
        id: 'daily',
        kind: 'dailyMinutes',
        subjectId: null,
        rules: [
          {
            ...rule,
            targetMinutes: 180,
            weekdayTargets: [
              { weekday: 0, targetMinutes: 240 },
              { weekday: 6, targetMinutes: 240 },
            ],
          },
        ],
      },
      {
        id: 'weekly-english',
        kind: 'weeklyMinutes',
        subjectId: 'english',
        rules: [{ ...rule, targetMinutes: 420 }],
      },
      {
        id: 'daily-chemistry',
        kind: 'dailyMinutes',
        subjectId: 'chemistry',
        rules: [{ ...rule, targetMinutes: 30, paused: true }],
      },
      { ...datedGoal, id: 'entrance-exam', label: 'Entrance exam', targetDate: addDays(today, 38) },
      {
        ...datedGoal,
        id: 'scholarship-exam',
        label: 'Scholarship exam',
        targetDate: addDays(today, 55),
      },
    ],
  };
}
