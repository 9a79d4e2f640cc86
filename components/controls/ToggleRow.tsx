import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/icons/Icon';
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { withOpacity } from '@/theme/blend';
import { useColors } from '@/theme/colors';
import { radius } from '@/theme/layout';
import { durationMs, useEased } from '@/theme/motion';

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so that an unsteady thumb need not find the toggle. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={row.title}
      accessibilityHint={row.detail}
      haptic="light"
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} trailing={<Toggle isOn={value} />} />
    </Touchable>
  );
}

function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const color = isOn ? colors.ink.accent : colors.fieldOutline;
  const trackColor = isOn ? withOpacity(color, 0.2) : colors.track;
  const offset = useEased(isOn ? THUMB_TRAVEL : 0, durationMs.toggle);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View style={[styles.track, { borderColor: color, backgroundColor: trackColor }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: color }, slide]}>
        {isOn && <Icon name="checkmark" size={18} tone="onFill" />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 1, borderWidth: 1, borderRadius: radius.round },
  thumb: {
    width: 27,
    height: 27,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
