import { common } from './common';
import { home } from './home';
import { records } from './records';
import { settings } from './settings';
import { subjects } from './subjects';

export const ja = { common, home, records, settings, subjects };
