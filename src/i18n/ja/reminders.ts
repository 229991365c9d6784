import type { Translation } from '../Translation';
import type { en } from '../en';

export const reminders: Translation<typeof en.reminders> = {};
