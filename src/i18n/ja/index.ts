import { analysis } from './analysis';
import { books } from './books';
import { common } from './common';
import { csvImport } from './csvImport';
import { data } from './data';
import { goals } from './goals';
import { history } from './history';
import { home } from './home';
import { plans } from './plans';
import { plus } from './plus';
import { records } from './records';
import { reminders } from './reminders';
import { scores } from './scores';
import { settings } from './settings';
import { subjects } from './subjects';
import { timer } from './timer';

export const ja = {
  analysis,
  books,
  common,
  csvImport,
  data,
  goals,
  history,
  home,
  plans,
  plus,
  records,
  reminders,
  scores,
  settings,
  subjects,
  timer,
};
