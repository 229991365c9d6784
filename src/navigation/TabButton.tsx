import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../components/atoms/Icon';
import { Text } from '../components/atoms/Text';
import { Touchable } from '../components/atoms/Touchable';
import { useLocale } from '../i18n/LocaleContext';
import {
  createThemedStyles,
  LIMITED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  useEntranceValue,
} from '../theme';
import type { TABS } from './tabs';

/** Below this window width, the selected tab has room for its label but not for its icon. */
const ICON_AND_LABEL_MIN_WIDTH = 350;
const TAB_SIZE = 48;
const SELECTED_TAB_WIDTH = 124;

/** The background of the selected tab, which widens on mount. */
function SelectedPill() {
  const styles = useStyles();
  const scaleX = useEntranceValue(TAB_SIZE / SELECTED_TAB_WIDTH, 1);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.pill, { transform: [{ scaleX }] }]} />
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  routeKey: string | undefined;
  isSelected: boolean;
}

/** Memoised, so that a change of tab re-renders only two of the buttons. */
export const TabButton = memo(function TabButtonContent({
  navigation,
  tab: { name, icon },
  routeKey,
  isSelected,
}: TabButtonProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const hasIcon = useWindowDimensions().width >= ICON_AND_LABEL_MIN_WIDTH || !isSelected;

  function handlePress() {
    // On this event, `useScrollToTop` scrolls the screen if it is already focused.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={handlePress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      {isSelected && <SelectedPill />}
      {hasIcon && <Icon source={icon} color={isSelected ? 'onAccent' : 'tabIcon'} />}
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
});

const useStyles = createThemedStyles(colors => ({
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
