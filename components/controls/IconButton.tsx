import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import { useColors, type Tone } from '@/theme/colors';
import { radius, space, TOUCH_TARGET } from '@/theme/layout';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Leaves out the tinted tile. */
  plain?: boolean;
  unreadCount?: number;
  disabled?: boolean;
}

const MAX_SHOWN_COUNT = 99;

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  plain = false,
  unreadCount = 0,
  disabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();

  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      {plain ? (
        <Icon name={icon} size={24} tone={tone} />
      ) : (
        <IconTile name={icon} size={TOUCH_TARGET} tone={tone} />
      )}
      {unreadCount > 0 && (
        <View style={[styles.count, { backgroundColor: colors.ink.accent }]}>
          <AppText variant="small" tone="onFill" maxFontSizeMultiplier={1}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
