import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface PeriodTitleProps {
  title: string;
  /** Makes the title a button, whose accessibility label is `<label>, <title>`. */
  titleAction?: { label: string; onPress(): void };
}

/** Fills the remaining width of its row. */
export function PeriodTitle({ title, titleAction }: PeriodTitleProps) {
  const { t } = useLocale();
  const text = (
    <Text preset="bodyStrong" align="center" fill={!titleAction} aria-live="polite">
      {title}
    </Text>
  );

  return titleAction ? (
    <Touchable
      aria-label={t('common.labelledValue', { label: titleAction.label, value: title })}
      onPress={titleAction.onPress}
      style={styles.titleButton}
    >
      <Row gap="xs" justify="center">
        {text}
        <Icon source={ChevronDown} size={16} />
      </Row>
    </Touchable>
  ) : (
    text
  );
}

interface PeriodStepperProps extends PeriodTitleProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep(offset: -1 | 1): void;
}

/** The title of a day, week or month, between previous and next buttons. */
export function PeriodStepper({
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onStep,
  ...titleProps
}: PeriodStepperProps) {
  return (
    <Row gap="none">
      <IconButton
        isRepeatable
        icon={ChevronLeft}
        variant="plain"
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <PeriodTitle {...titleProps} />
      <IconButton
        isRepeatable
        icon={ChevronRight}
        variant="plain"
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ titleButton: { flex: 1 } });
