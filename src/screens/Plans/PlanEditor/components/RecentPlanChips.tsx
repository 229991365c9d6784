import { useFormContext } from 'react-hook-form';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Chip } from '../../../../components/atoms/Chip';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { toTemplateInput, type PlanFormInput } from '../../../../domain/plans/planForm';
import { useRecentPlans } from '../../../../hooks/useRecentPlans';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';

/** Each chip fills the form with a recent plan, except for the date and the repeat rule. */
export function RecentPlanChips({ date }: { date: LocalDate }) {
  const { t, formatLabel } = useLocale();
  const { getValues, reset } = useFormContext<PlanFormInput>();
  const recentPlans = useRecentPlans(date);

  if (recentPlans.length === 0) {
    return null;
  }
  return (
    <Card gap="xs">
      <Caption>{t('plans.recent')}</Caption>
      <ChipGroup isScrollable>
        {recentPlans.map(({ template, title, color, details }, index) => (
          <Chip
            key={index}
            label={formatDetails([title, ...details])}
            aria-label={formatLabel([title, ...details])}
            dotColor={color}
            onPress={() =>
              reset({ ...getValues(), ...toTemplateInput(template) }, { keepDefaultValues: true })
            }
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
