import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppStore } from '../../context/StoreContext';
import type { BookProgress } from '../../domain/books/bookProgress';
import { useLocale } from '../../i18n/LocaleContext';
import { useBookFormatters } from '../../i18n/bookFormatters';
import { formatDetails } from '../../i18n/formatters';
import { getFinishStatus } from '../../stores/bookActions';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { Text } from '../atoms/Text';

const VISIBLE_DURATION_MS = 5000;

function CelebrationBanner({ progress }: { progress: BookProgress }) {
  const { t, formatDuration } = useLocale();
  const { formatUnits } = useBookFormatters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { book, unitsDone, days, minutes } = progress;
  const title = t('books.celebration.title', { title: book.title });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Row gap="md" style={[styles.banner, { marginTop: insets.top }]}>
      <Icon source={PartyPopper} color="onAccent" size={32} />
      <Stack fill>
        <Text role="alert" preset="heading" color="onAccent" numberOfLines={3}>
          {title}
        </Text>
        <Caption color="onAccent">
          {formatDetails([
            unitsDone > 0 && formatUnits(unitsDone, book.unitLabel),
            days.length > 0 && t('common.dayCount', { count: days.length }),
            minutes > 0 && formatDuration(minutes),
          ])}
        </Caption>
      </Stack>
    </Row>
  );
}

/** It is not a toast, which would replace the toast and the Undo of the action that finished the book. */
export function BookCelebration() {
  const finishStatus = getFinishStatus(useAppStore());
  const progress = useStore(finishStatus, status => status.finishedPass);

  useEffect(() => {
    if (!progress) {
      return;
    }
    const hideBanner = () => finishStatus.setState({ finishedPass: undefined });
    const timeoutId = setTimeout(hideBanner, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [finishStatus, progress]);

  return progress ? <CelebrationBanner progress={progress} /> : null;
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    position: 'absolute',
    // Below the title bar, whose buttons stay visible.
    top: 60,
    left: spacing.sm,
    right: spacing.sm,
    minHeight: 96,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
