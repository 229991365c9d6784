import type { Translation } from '../Translation';
import type { en } from '../en';

export const data: Translation<typeof en.data> = {};
