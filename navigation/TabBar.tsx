import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Frost } from '@/components/layout/Frost';
import { AppText } from '@/components/text/AppText';
import { tint } from '@/theme/blend';
import { useColors } from '@/theme/colors';
import { CENTRE_TAB_RISE, HAIRLINE, radius } from '@/theme/layout';
import { durationMs, useEased } from '@/theme/motion';

const CENTRE_TAB = 'Dashboard';
const SIDE_TAB_ICONS: Record<string, { selected: IconName; idle: IconName }> = {
  Activity: { selected: 'walk', idle: 'walk-outline' },
  Wellbeing: { selected: 'happy', idle: 'happy-outline' },
  Reports: { selected: 'bar-chart', idle: 'bar-chart-outline' },
  WeCare: { selected: 'people', idle: 'people-outline' },
};
const PILL_WIDTH = 56;
const LONGEST_LABEL_WIDTH = 64;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const pillX = useEased((state.index + 0.5) * tabWidth - PILL_WIDTH / 2, durationMs.slide);
  const isCentreSelected = state.routes[state.index]?.name === CENTRE_TAB;
  const pillOpacity = useEased(isCentreSelected ? 0 : 1, durationMs.slide);
  const slide = useAnimatedStyle(() => ({
    opacity: pillOpacity.get(),
    transform: [{ translateX: pillX.get() }],
  }));

  function open({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <Frost
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.pill, tint(colors, 'accent'), slide]} />
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          width={tabWidth}
          isSelected={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </Frost>
  );
}

interface TabProps {
  name: string;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, width, isSelected, onPress }: TabProps): ReactElement {
  const icon = SIDE_TAB_ICONS[name]?.[isSelected ? 'selected' : 'idle'];
  const tone = isSelected ? 'accent' : 'supporting';

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      // A label grows only as wide as its tab, so iOS shows it enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      haptic="light"
      onPress={onPress}
      style={styles.tab}
    >
      {icon ? <Icon name={icon} tone={tone} /> : <CentreButton isSelected={isSelected} />}
      <AppText
        variant="small"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.max(1, width / LONGEST_LABEL_WIDTH)}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

function CentreButton({ isSelected }: { isSelected: boolean }): ReactElement {
  const colors = useColors();
  const filled = { backgroundColor: colors.ink.accent, borderColor: colors.ink.accent };

  return (
    <View style={[styles.centre, isSelected ? filled : tint(colors, 'accent')]}>
      <Icon name="pulse" size={28} tone={isSelected ? 'onFill' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    borderTopWidth: HAIRLINE,
  },
  pill: {
    position: 'absolute',
    top: 9,
    left: 0,
    width: PILL_WIDTH,
    height: 32,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  tab: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: CENTRE_TAB_RISE,
    paddingBottom: 4,
  },
  centre: {
    width: 56,
    height: 56,
    marginTop: -2 * CENTRE_TAB_RISE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
