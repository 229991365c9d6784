import { clickButtons } from '../preview';

export const recordScreens = [
  { name: 'home', navigate: async () => {} },
  { name: 'record-editor', navigate: page => clickButtons(page, '+ Record') },
  {
    name: 'record-editor-errors',
    dataSets: ['empty'],
    navigate: page => clickButtons(page, '+ Record', 'Save'),
  },
  {
    name: 'date-picker',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, '+ Record', 'Date, Today'),
  },
  {
    name: 'discard-dialog',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, '+ Record', '5 minutes more', 'Close'),
  },
  { name: 'settings', navigate: page => clickButtons(page, 'Settings') },
  {
    name: 'settings-day-start',
    dataSets: ['empty'],
    navigate: page => clickButtons(page, 'Settings', /^Day starts at/),
  },
  { name: 'subjects', navigate: page => clickButtons(page, 'Settings', 'Subjects') },
  {
    name: 'subject-editor',
    dataSets: ['sample'],
    navigate: page => clickButtons(page, 'Settings', 'Subjects', 'Edit Math'),
  },
];
