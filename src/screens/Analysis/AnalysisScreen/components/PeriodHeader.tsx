import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/atoms/Row';
import { PeriodStepper, PeriodTitle } from '../../../../components/molecules/PeriodStepper';
import { isCalendarKind } from '../../../../domain/analysis/period';
import { addDays } from '../../../../domain/dates/localDate';
import { usePeriodFormatters } from '../../../../hooks/usePeriodFormatters';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import type { PeriodControlProps } from '../hooks/useAnalysisScope';
import { PeriodSheet } from './PeriodSheet';

export function PeriodHeader({ scope, onSelectPeriod }: PeriodControlProps) {
  const { t } = useLocale();
  const { formatTitle } = usePeriodFormatters(scope);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, range } = scope.period;
  const titleProps = {
    title: formatTitle(),
    titleAction: { label: t('analysis.choosePeriod'), onPress: () => setIsSheetOpen(true) },
  };

  return (
    <View style={styles.container}>
      {isCalendarKind(kind) ? (
        <PeriodStepper
          {...titleProps}
          previousLabel={t(`analysis.previous.${kind}`)}
          nextLabel={t(`analysis.next.${kind}`)}
          hasPrevious={range.startDate > scope.historyRange.startDate}
          hasNext={range.endDate < scope.today}
          onStep={offset =>
            onSelectPeriod({
              kind,
              date: addDays(offset === 1 ? range.endDate : range.startDate, offset),
            })
          }
        />
      ) : (
        <Row>
          <PeriodTitle {...titleProps} />
        </Row>
      )}
      {isSheetOpen && (
        <PeriodSheet
          scope={scope}
          onSelectPeriod={selection => {
            setIsSheetOpen(false);
            onSelectPeriod(selection);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the chevrons, not their touch targets, with the card's content.
  container: { margin: -spacing.md, marginTop: -spacing.sm },
});
