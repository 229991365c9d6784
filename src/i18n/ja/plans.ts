import type { Translation } from '../Translation';
import type { en } from '../en';

export const plans: Translation<typeof en.plans> = {};
