import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import type { TrendPoint } from '../../../../domain/scores/trend';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';
import {
  formatScore,
  formatScorePercentage,
  useScoreFormatters,
} from '../../../../i18n/scoreFormatters';

interface ResultValuesProps {
  point: TrendPoint;
  passMark?: number | null;
  children?: ReactNode;
}

/** Every value of one result; `children` follow as further lines. */
export function ResultValues({ point, passMark = null, children }: ResultValuesProps) {
  const { t } = useLocale();
  const { listResultDetails, listTestDetails } = useScoreFormatters();
  const { test, result } = point;
  const resultDetails = formatDetails([
    // A line breaks between details, never between a label and its value.
    ...listResultDetails(result).map(detail => detail.replaceAll(' ', '\u00A0')),
    passMark !== null && t('scores.papers.passMark', { passMark }),
  ]);

  return (
    <View>
      <Row align="flex-start">
        <Text preset="bodyStrong" fill>
          {test.name}
        </Text>
        <Text preset="bodyStrong">{formatScore(result)}</Text>
      </Row>
      <Row align="flex-start">
        <Caption fill>{formatDetails(listTestDetails(test))}</Caption>
        <Caption>{formatScorePercentage(result)}</Caption>
      </Row>
      {resultDetails !== '' && <Caption>{resultDetails}</Caption>}
      {children}
    </View>
  );
}
