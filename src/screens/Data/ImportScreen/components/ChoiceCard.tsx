import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/atoms/Card';
import { Touchable } from '../../../../components/atoms/Touchable';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { RowContent } from '../../../../components/molecules/RowContent';
import type { Option } from '../../../../components/organisms/OptionSheet';
import { spacing, useTheme } from '../../../../theme';
import { CheckMark } from './CheckMark';

interface ChoiceCardProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A question with all of its options visible. */
export function ChoiceCard<Value extends string>({
  title,
  options,
  value: selectedValue,
  onChange,
}: ChoiceCardProps<Value>) {
  const { colors } = useTheme();

  return (
    <Card gap="xs" style={styles.card}>
      <CardHeader title={title} />
      <DividedList>
        {options.map(({ value, label, description }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === selectedValue}
            accessibilityHint={description}
            onPress={() => onChange(value)}
          >
            <RowContent label={label} description={description}>
              <CheckMark color={colors.outline} isChecked={value === selectedValue} />
            </RowContent>
          </Touchable>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
