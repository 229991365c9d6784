import { calculateDurationAxis } from '../../domain/analysis/durationAxis';
import { MINUTES_PER_HOUR } from '../../domain/dates/timeUnits';
import { useLocale } from '../../i18n/LocaleContext';
import { createScale, type ValueScale } from './plotGeometry';

const MIN_SECTION_HEIGHT = 24;

/** Returns a scale of minutes that covers `maxMinutes`, with round ticks in one unit. */
export function useDurationScale(maxMinutes: number, height: number): ValueScale {
  const { t } = useLocale();
  const { stepMinutes, sectionCount } = calculateDurationAxis(
    maxMinutes,
    Math.floor(height / MIN_SECTION_HEIGHT),
  );

  return createScale({
    max: stepMinutes * sectionCount,
    height,
    sectionCount,
    formatTick: minutes =>
      stepMinutes < MINUTES_PER_HOUR
        ? t('common.duration.minutes', { minutes })
        : t('common.duration.hours', { hours: minutes / MINUTES_PER_HOUR }),
  });
}
