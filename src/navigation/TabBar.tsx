import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';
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
} from '../theme';
import { RunningTimerBar } from './RunningTimerBar';
import { TABS } from './tabs';

/** Below this window width, the selected tab has room for its label but not for its icon. */
const ICON_AND_LABEL_MIN_WIDTH = 350;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < ICON_AND_LABEL_MIN_WIDTH;
  const session = useAppData(data => data.timerSession);
  const isTimerTab = TABS[state.index]?.name === 'Timer';

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      {session && !isTimerTab && (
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
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              {!(isSelected && isNarrow) && (
                <Icon source={icon} color={isSelected ? 'onAccent' : 'tabIcon'} />
              )}
              {isSelected && (
                <Text
                  preset="captionStrong"
                  color="onAccent"
                  numberOfLines={1}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {label}
                </Text>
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
    paddingHorizontal: spacing.md,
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
    width: 48,
    minWidth: MIN_TOUCH_SIZE,
    height: 48,
    borderRadius: radii.pill,
    backgroundColor: colors.tabItem,
  },
  selectedTab: { width: 124, gap: 6, backgroundColor: colors.accent },
}));
