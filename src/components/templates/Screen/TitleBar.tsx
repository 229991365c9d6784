import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../../i18n/LocaleContext';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  spacing,
  ThemeContext,
  useSideInset,
  useTheme,
} from '../../../theme';
import { IconButton } from '../../atoms/IconButton';
import { Row } from '../../atoms/Row';
import { Text } from '../../atoms/Text';

export interface TitleBarProps {
  /** Without a title, the bar covers only the status bar. */
  title?: string;
  /** Trailing buttons. */
  actions?: ReactNode;
  onBack?(): void;
  onClose?(): void;
}

/** A large leading title on a tab; a centred title after a back or close button. */
export function TitleBar({ title, actions, onBack, onClose }: TitleBarProps) {
  const { t } = useLocale();
  const { isDark } = useTheme();
  const styles = useStyles();
  const insetStyle = { paddingTop: useSafeAreaInsets().top, paddingHorizontal: useSideInset() };
  const isFocused = useIsFocused();
  const isNavy = useContext(ThemeContext) === 'navy';
  const isCentered = Boolean(onBack ?? onClose);
  const sideStyle = isCentered && (onClose ? styles.editorSide : styles.side);

  return (
    <View style={[isNavy ? styles.navyBar : styles.cardBar, insetStyle]}>
      {isFocused && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {title !== undefined && (
        <Row style={styles.row}>
          {isCentered && (
            <Row style={sideStyle}>
              {onBack && (
                <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
              )}
              {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
            </Row>
          )}
          <Text
            role="heading"
            preset={isCentered ? 'heading' : 'title'}
            align={isCentered ? 'center' : undefined}
            numberOfLines={2}
            fill
          >
            {title}
          </Text>
          <Row justify="flex-end" style={sideStyle}>
            {actions}
          </Row>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  navyBar: { backgroundColor: colors.header },
  cardBar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  row: { minHeight: 64, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  side: { minWidth: MIN_TOUCH_SIZE },
  // The width of the Save button; equal sides keep the title centred.
  editorSide: { minWidth: 68 },
}));
