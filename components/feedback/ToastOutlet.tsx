import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Icon } from '@/components/icons/Icon';
import { TONE_ICONS } from '@/components/icons/toneIcons';
import { AppText } from '@/components/text/AppText';
import { addToastOutlet, hideToast, useToastStore } from '@/stores/toast';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

const SHOWN_MS = 4000;
// Clears the tab bar and a footer above it, so that a toast never hides SOS.
const ABOVE_BOTTOM_BARS = 164;

/** Mounted once at the app's root, and once in each native modal, which would hide that one. */
export function ToastOutlet(): ReactElement | null {
  const id = useId();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const toast = useToastStore((state) => (state.outletIds.at(-1) === id ? state.toast : null));

  useAnnouncement(toast?.text);
  useEffect(() => addToastOutlet(id), [id]);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <Animated.View
      entering={FadeInDown}
      style={[
        styles.toast,
        isTyping ? { top: insets.top + space.lg } : { bottom: insets.bottom + ABOVE_BOTTOM_BARS },
        {
          backgroundColor: colors.card,
          borderColor: colors.ink[toast.tone],
          boxShadow: `0 6px 24px ${colors.shadow}`,
        },
      ]}
    >
      <Icon name={TONE_ICONS[toast.tone]} tone={toast.tone} />
      <AppText role="alert" variant="strong">
        {toast.text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.tile,
    borderLeftWidth: 3,
    pointerEvents: 'none',
  },
});
