import type { AppData } from '../../src/domain/appData';
import { addDays } from '../../src/domain/dates/localDate';
import type { GeneratorContext } from './dataSets';

const DEFAULTS = {
  subjectId: null,
  label: '',
  targetMinutes: null,
  targetDate: null,
  active: true,
};

export function addGoals(data: AppData, { today }: GeneratorContext): AppData {
  return {
    ...data,
    goals: [
      { ...DEFAULTS, id: 'daily', kind: 'dailyMinutes', targetMinutes: 180 },
      {
        ...DEFAULTS,
        id: 'weekly-english',
        kind: 'weeklyMinutes',
        subjectId: 'english',
        targetMinutes: 420,
      },
      {
        ...DEFAULTS,
        id: 'daily-chemistry',
        kind: 'dailyMinutes',
        subjectId: 'chemistry',
        targetMinutes: 30,
        active: false,
      },
      {
        ...DEFAULTS,
        id: 'entrance-exam',
        kind: 'dated',
        label: 'Entrance exam',
        targetDate: addDays(today, 38),
      },
      {
        ...DEFAULTS,
        id: 'final-exams',
        kind: 'dated',
        label: 'End-of-year exams',
        targetDate: addDays(today, 55),
      },
    ],
  };
}
