import type { Translation } from '../Translation';
import type { en } from '../en';

export const history: Translation<typeof en.history> = {};
