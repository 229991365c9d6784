import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { Touchable } from '../atoms/Touchable';
import { RowContent, type RowLabelProps } from './RowContent';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is one switch control, for touch and for screen readers. */
export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      onPress={() => onChange(!value)}
    >
      <RowContent {...labelProps}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.switchThumb },
}));
