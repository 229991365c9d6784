import type { Translation } from '../Translation';
import type { en } from '../en';

export const books: Translation<typeof en.books> = {};
