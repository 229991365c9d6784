import { useState } from 'react';
import { useAppStore } from '../context/StoreContext';
import type { LocalDate } from '../domain/dates/localDate';
import { listRecentTemplates } from '../domain/plans/recentPlans';
import { useLocale } from '../i18n/LocaleContext';
import { usePlanTitle } from './usePlanTitle';
import { useSubjectLookup } from './useSubjectLookup';

/** Returns the plans to offer again on `date`. They are read once, so that no choice moves. */
export function useRecentPlans(date: LocalDate) {
  const { formatDuration, formatTime } = useLocale();
  const store = useAppStore();
  const getTitle = usePlanTitle();
  const getSubject = useSubjectLookup();
  const [templates] = useState(() => listRecentTemplates(store.getState(), date, Date.now()));

  return templates.map(template => ({
    template,
    title: getTitle(template),
    color: getSubject(template.subjectId).color,
    details: [
      template.startTime && formatTime(template.startTime),
      formatDuration(template.plannedMinutes),
    ],
  }));
}
