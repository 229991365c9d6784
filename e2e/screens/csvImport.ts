import { clickButtons } from '../preview';

export const importScreens = [
  { name: 'import', dataSets: ['empty'], navigate: page => clickButtons(page, 'Import from CSV') },
];
