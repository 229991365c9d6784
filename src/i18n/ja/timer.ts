import type { Translation } from '../Translation';
import type { en } from '../en';

export const timer: Translation<typeof en.timer> = {};
