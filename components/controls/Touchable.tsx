import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useHaptics } from '@/hooks/useHaptics';
import { TOUCH_TARGET } from '@/theme/layout';
import { durationMs } from '@/theme/motion';

export interface TouchableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  /** Light to select, medium to save, heavy to delete. */
  haptic?: 'light' | 'medium' | 'heavy';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

/** What every control is made of: a thumb-sized target that shrinks while it is pressed. */
export function Touchable({
  onPress,
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const vibrate = useHaptics();
  const scale = useSharedValue(1);
  const shrink = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[styles.target, style, shrink]}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: durationMs.press }))}
      onPressOut={() => scale.set(withTiming(1, { duration: durationMs.press }))}
      onPress={() => {
        if (haptic) vibrate(haptic);
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
});
