import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StatusBar } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, spacing, ThemeContext } from '../../theme';
import { Button } from '../atoms/Button';
import { Stack } from '../atoms/Stack';
import { EmptyState } from '../molecules/EmptyState';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Depends on no store or navigator, so it can render when either has failed. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  const { t } = useLocale();

  return (
    <Stack fill justify="center" style={useStyles().screen}>
      <StatusBar barStyle="light-content" />
      <ThemeContext value="navy">
        <EmptyState icon={TriangleAlert} title={title} message={message}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ThemeContext>
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { padding: spacing.xl, backgroundColor: colors.header },
}));
