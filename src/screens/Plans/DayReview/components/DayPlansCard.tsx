import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { PagedList } from '../../../../components/molecules/PagedList';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { countPlans, type PlanStatus } from '../../../../domain/plans/planStatus';
import { useLocale } from '../../../../i18n/LocaleContext';
import { DayPlanRow } from './DayPlanRow';

interface DayPlansCardProps {
  date: LocalDate;
  statuses: readonly PlanStatus[];
}

export function DayPlansCard({ date, statuses }: DayPlansCardProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasPlans = statuses.length > 0;

  return (
    <Card gap="sm">
      <CardHeader
        title={t('plans.review.plans')}
        detail={hasPlans ? t('plans.doneCount', countPlans(statuses)) : undefined}
      />
      {hasPlans ? (
        <PagedList items={statuses} initialCount={8}>
          {visibleStatuses => (
            <DividedList>
              {visibleStatuses.map(status => (
                <DayPlanRow key={status.plan.id} status={status} />
              ))}
            </DividedList>
          )}
        </PagedList>
      ) : (
        <Caption>{t('plans.review.noPlans')}</Caption>
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('plans.add')}
        onPress={() => navigation.navigate('PlanEditor', { date })}
      />
    </Card>
  );
}
