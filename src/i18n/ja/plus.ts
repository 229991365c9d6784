import type { Translation } from '../Translation';
import type { en } from '../en';

export const plus: Translation<typeof en.plus> = {};
