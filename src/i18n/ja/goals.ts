import type { Translation } from '../Translation';
import type { en } from '../en';

export const goals: Translation<typeof en.goals> = {};
