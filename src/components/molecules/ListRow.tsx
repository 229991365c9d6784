import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { spacing, useTheme } from '../../theme';
import { FieldError } from '../atoms/FieldError';
import { Icon } from '../atoms/Icon';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Touchable } from '../atoms/Touchable';
import { RowContent, type RowLabelProps } from './RowContent';

interface ListRowProps extends RowLabelProps {
  value?: string;
  error?: string;
  disabled?: boolean;
  /** Replaces the chevron with a spinner. */
  isBusy?: boolean;
  onPress(): void;
  /** Replaces the chevron with a button that clears the value. */
  onClear?(): void;
}

/** A row that opens a screen or a picker. Its accessibility label is `<label>, <value>`. */
export function ListRow({
  value,
  error,
  disabled,
  isBusy,
  onPress,
  onClear,
  ...labelProps
}: ListRowProps) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { label } = labelProps;

  return (
    <View>
      <Row gap="none">
        <Touchable
          aria-label={value ? t('common.labelledValue', { label, value }) : label}
          accessibilityHint={labelProps.description}
          aria-busy={isBusy}
          disabled={disabled}
          onPress={onPress}
          style={styles.target}
        >
          <RowContent {...labelProps} value={value}>
            {isBusy && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
            {!onClear && !isBusy && <Icon source={ChevronRight} color="textSecondary" size={18} />}
          </RowContent>
        </Touchable>
        {onClear && (
          <IconButton
            icon={X}
            label={t('common.clearField', { label })}
            variant="plain"
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </Row>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  error: { marginBottom: spacing.sm },
  clearButton: { marginRight: -spacing.md },
});
