import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../i18n/LocaleContext';
import { spacing } from '../../../theme';
import { Caption } from '../../atoms/Caption';
import { Icon } from '../../atoms/Icon';
import { Row } from '../../atoms/Row';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import { NumberSheet, type NumberFieldProps } from './NumberSheet';

/** A labelled number that opens its `NumberSheet`. */
export function NumberTile(props: NumberFieldProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { label, value, unit } = props;
  const valueText = unit ? t('timer.pomodoro.valueWithUnit', { value, unit }) : String(value);

  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: valueText })}
        onPress={() => setIsOpen(true)}
        style={styles.tile}
      >
        <Caption align="center">{label}</Caption>
        <Row gap="xs" justify="center">
          <Text preset="heading" align="center">
            {valueText}
          </Text>
          <Icon source={ChevronDown} color="textSecondary" size={14} />
        </Row>
      </Touchable>
      {isOpen && <NumberSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, paddingVertical: spacing.sm } });
