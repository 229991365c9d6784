import type { Translation } from '../Translation';
import type { en } from '../en';

export const csvImport: Translation<typeof en.csvImport> = {
  title: 'CSVから取り込む',
};
