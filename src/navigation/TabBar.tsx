import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/atoms/Icon';
import { Text } from '../components/atoms/Text';
import { Touchable } from '../components/atoms/Touchable';
import { useAppData } from '../context/StoreContext';
import { useLocale } from '../i18n/LocaleContext';
import {
  createThemedStyles,
  LIMITED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
  useEntranceValue,
  useSideInset,
} from '../theme';
import { RunningTimerBar } from './RunningTimerBar';
import { TABS } from './tabs';

/** Below this window width, the selected tab has room for its label but not for its icon. */
const ICON_AND_LABEL_MIN_WIDTH = 350;
const TAB_SIZE = 48;
const SELECTED_TAB_WIDTH = 124;

/** The content of the selected tab, whose background widens on mount. */
function SelectedPill({ icon, label }: { icon: LucideIcon; label: string }) {
  const styles = useStyles();
  const hasIcon = useWindowDimensions().width >= ICON_AND_LABEL_MIN_WIDTH;
  const scaleX = useEntranceValue(TAB_SIZE / SELECTED_TAB_WIDTH, 1);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.pill, { transform: [{ scaleX }] }]} />
      {hasIcon && <Icon source={icon} color="onAccent" />}
      <Text
        preset="captionStrong"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {label}
      </Text>
    </>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const paddingHorizontal = useSideInset() + spacing.md;
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const isTimerTab = TABS[state.index]?.name === 'Timer';
  const session = useAppData(data => (isTimerTab ? null : data.timerSession));

  function handleTabPress(name: string, index: number) {
    // On this event, `useScrollToTop` scrolls the screen if it is already focused.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { paddingHorizontal, paddingBottom }]}>
      {session && (
        <RunningTimerBar session={session} onPress={() => navigation.navigate('Timer')} />
      )}
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const label = t(`common.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => handleTabPress(name, index)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              {isSelected ? (
                <SelectedPill icon={icon} label={label} />
              ) : (
                <Icon source={icon} color="tabIcon" />
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    backgroundColor: colors.page,
  },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
    boxShadow: shadows.accentGlow,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    width: TAB_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    height: TAB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.tabItem,
  },
  selectedTab: { width: SELECTED_TAB_WIDTH, gap: 6 },
  pill: { borderRadius: radii.pill, backgroundColor: colors.accent },
}));
