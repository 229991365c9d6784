import type { Translation } from '../Translation';
import type { en } from '../en';

export const scores: Translation<typeof en.scores> = {};
