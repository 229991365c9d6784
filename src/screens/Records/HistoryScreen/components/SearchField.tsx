import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import {
  createThemedStyles,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  textPresets,
  useTheme,
} from '../../../../theme';

interface SearchFieldProps {
  value: string;
  onChange(text: string): void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <Row gap="none" style={styles.field}>
      <Icon source={Search} color="textSecondary" size={18} />
      <TextInput
        aria-label={t('history.search')}
        placeholder={t('history.search')}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('history.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { paddingLeft: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.muted },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textPresets.body.fontSize,
  },
}));
