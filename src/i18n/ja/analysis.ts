import type { Translation } from '../Translation';
import type { en } from '../en';

export const analysis: Translation<typeof en.analysis> = {
  title: '分析',
  period: '期間',
  periods: { week: '週', month: '月', year: '年', all: '全期間' },
  previous: { week: '前の週', month: '前の月', year: '前の年' },
  next: { week: '次の週', month: '次の月', year: '次の年' },
  dateRange: '{{startDate}}〜{{endDate}}',
};
