import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useAppData } from '../context/StoreContext';
import { createThemedStyles, radii, shadows, spacing, ThemeContext, useSideInset } from '../theme';
import { RunningTimerBar } from './RunningTimerBar';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const paddingHorizontal = useSideInset() + spacing.md;
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const isTimerTab = TABS[state.index]?.name === 'Timer';
  const session = useAppData(data => (isTimerTab ? null : data.timerSession));
  // The bar has the same colours in the light and the navy theme, so its buttons need not re-render.
  const buttonTheme = useContext(ThemeContext) === 'dark' ? 'dark' : 'navy';

  return (
    <View style={[styles.container, { paddingHorizontal, paddingBottom }]}>
      {session && (
        <RunningTimerBar session={session} onPress={() => navigation.navigate('Timer')} />
      )}
      <View role="tablist" style={styles.bar}>
        <ThemeContext value={buttonTheme}>
          {TABS.map((tab, index) => (
            <TabButton
              key={tab.name}
              navigation={navigation}
              tab={tab}
              routeKey={state.routes[index]?.key}
              isSelected={index === state.index}
            />
          ))}
        </ThemeContext>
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
}));
