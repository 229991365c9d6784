import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { BookQuota } from '../../domain/books/bookSummary';
import { useLocale } from '../../i18n/LocaleContext';
import { spacing } from '../../theme';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { CardHeader } from '../molecules/CardHeader';
import { DividedList } from '../molecules/DividedList';
import { PagedList } from '../molecules/PagedList';
import { BookQuotaRow } from './BookQuotaRow';

interface QuotaListProps {
  quotas: readonly BookQuota[];
  /** Adds the last seven days to each row, and collapses the done quotas into one. */
  isOverview?: boolean;
}

function isQuotaDone({ quotaDay }: BookQuota): boolean {
  return quotaDay?.state === 'done';
}

function QuotaList({ quotas, isOverview }: QuotaListProps) {
  return (
    <PagedList items={quotas}>
      {visibleQuotas => (
        <DividedList>
          {visibleQuotas.map(quota => (
            <BookQuotaRow key={quota.progress.pass.id} quota={quota} hasMarks={isOverview} />
          ))}
        </DividedList>
      )}
    </PagedList>
  );
}

function DoneQuotas({ quotas }: Pick<QuotaListProps, 'quotas'>) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = t('books.quota.collapsedDone', { count: quotas.length });

  return (
    <>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row gap="lg" style={styles.doneRow}>
          <Icon source={CircleCheck} color="success" size={22} />
          <Text preset="bodyStrong" fill>
            {label}
          </Text>
          <Icon source={isExpanded ? ChevronUp : ChevronDown} />
        </Row>
      </Touchable>
      {isExpanded && <QuotaList quotas={quotas} isOverview />}
    </>
  );
}

/** One date's quotas, a row for each book. Renders nothing if `quotas` is empty. */
export function BookQuotasCard({ title, quotas, isOverview }: QuotaListProps & { title: string }) {
  const { t } = useLocale();
  const total = quotas.filter(({ quotaDay }) => quotaDay).length;
  const doneQuotas = quotas.filter(isQuotaDone);
  const listedQuotas = isOverview ? quotas.filter(quota => !isQuotaDone(quota)) : quotas;

  if (quotas.length === 0) {
    return null;
  }
  return (
    <Card gap="xs" style={styles.card}>
      <CardHeader
        title={title}
        detail={
          total > 0 ? t('books.quota.doneCount', { done: doneQuotas.length, total }) : undefined
        }
      />
      <DividedList>
        {listedQuotas.length > 0 && <QuotaList quotas={listedQuotas} isOverview={isOverview} />}
        {isOverview && doneQuotas.length > 0 && <DoneQuotas quotas={doneQuotas} />}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  // Centres the icons under the covers and the buttons of the rows above.
  doneRow: { paddingLeft: spacing.xs, paddingRight: spacing.md, paddingTop: spacing.xs },
});
