import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep(offset: -1 | 1): void;
}

/** The title of a day, week or month, between previous and next buttons. */
export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onStep,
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
      <Text preset="bodyStrong" align="center" fill aria-live="polite">
        {title}
      </Text>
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
