import type { Translation } from '../Translation';
import type { en } from '../en';

export const analysis: Translation<typeof en.analysis> = {};
