import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { TextInput } from '../../../../components/atoms/TextInput';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../../../theme';

interface SearchFieldProps {
  value: string;
  onChange(text: string): void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <Row gap="none" style={styles.field}>
      <Icon source={Search} color="textSecondary" size={18} />
      <TextInput
        aria-label={t('history.search')}
        placeholder={t('history.searchPlaceholder')}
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
  input: { flex: 1, paddingHorizontal: spacing.sm },
}));
