import { View } from 'react-native';
import { createThemedStyles, LIMITED_FONT_SCALE, radii, spacing } from '../../theme';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                preset="bodyStrong"
                color={isSelected ? 'onSelected' : 'text'}
                align="center"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.muted,
  },
  target: { flexGrow: 1, paddingVertical: spacing.xs, borderRadius: radii.pill },
  segment: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colors.selected },
}));
