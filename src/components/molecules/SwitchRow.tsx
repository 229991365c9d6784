import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../theme';
import { Touchable } from '../atoms/Touchable';
import { RowContent, type RowLabelProps } from './RowContent';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange(value: boolean): void;
}

/**
 * The whole row is one switch control, for touch and for screen readers. The `Switch` takes no
 * touches of its own, which would bypass the double-tap guard.
 */
export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      onPress={() => onChange(!value)}
    >
      <RowContent {...labelProps}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.outline, true: colors.accent }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
