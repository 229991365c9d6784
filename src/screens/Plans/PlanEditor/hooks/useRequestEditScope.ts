import { useDialogs } from '../../../../context/DialogContext';
import { useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { findById } from '../../../../domain/collections/entity';
import { getYear } from '../../../../domain/dates/localDate';
import { listEditEffects, type EditEffect } from '../../../../domain/plans/editEffects';
import type { Plan } from '../../../../domain/plans/plan';
import {
  listEditScopes,
  type EditScope,
  type PlanChanges,
} from '../../../../domain/plans/planChanges';
import { useLocale } from '../../../../i18n/LocaleContext';

const MAX_NAMED_DATE_COUNT = 4;
const NO_BREAK_SPACE = '\u00A0';

/**
 * Returns a function that asks which occurrences `changes` apply to, naming the dates that they
 * would remove or overwrite. It resolves to null if the dialog is cancelled.
 */
export function useRequestEditScope() {
  const { t, formatDate, formatLabel } = useLocale();
  const { requestChoice } = useDialogs();
  const store = useAppStore();
  const currentYear = getYear(useToday());

  function formatDates(effect: EditEffect): string {
    const dates = formatLabel(
      effect.dates
        .slice(0, MAX_NAMED_DATE_COUNT)
        .map(date =>
          formatDate(date, getYear(date) === currentYear ? 'monthDayShort' : 'monthDayYear'),
        )
        .map(text => text.replaceAll(' ', NO_BREAK_SPACE)),
    );
    const dayCount = effect.dates.length - MAX_NAMED_DATE_COUNT;
    if (effect.isEndless) {
      return t('plans.editSeriesDialog.endlessDates', { dates });
    }
    return dayCount > 0 ? t('plans.editSeriesDialog.moreDates', { dates, dayCount }) : dates;
  }

  return async (plan: Plan, changes: PlanChanges): Promise<EditScope | null> => {
    const data = store.getState();
    const series = findById(data.planSeries, plan.seriesId);
    if (!series) {
      return 'single';
    }
    const scopes = listEditScopes(changes);
    const paragraphs = scopes.includes('future')
      ? [
          t('plans.editSeriesDialog.messages.future'),
          ...listEditEffects(data, series, plan, changes).map(effect =>
            t(`plans.editSeriesDialog.effects.${effect.kind}`, { dates: formatDates(effect) }),
          ),
        ]
      : [t('plans.editSeriesDialog.messages.single')];
    return requestChoice({
      title: t('plans.editSeriesDialog.title'),
      message: paragraphs.join('\n\n'),
      choices: scopes.map(value => ({ value, label: t(`plans.scopes.${value}`) })),
    });
  };
}
