import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { ToastOutlet } from '@/components/feedback/ToastOutlet';
import { AppText } from '@/components/text/AppText';
import { useColors, type Tone } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { durationMs, useEased } from '@/theme/motion';

/**
 * True while SOS is showing. A native modal would cover the countdown, and iOS can present
 * neither a second modal nor the SMS composer beside it, so every dialog steps aside meanwhile.
 */
export const DialogsHiddenContext = createContext(false);

interface PanelProps {
  title: string;
  onClose: () => void;
  /** Colours the top edge. */
  tone?: Tone;
  /** Unmounted while hidden, so a form's state belongs in the component that renders the dialog. */
  children: ReactNode;
}

/** Tapping the backdrop does not close it, so that a stray touch cannot lose what was typed. */
export function Dialog({ visible, ...panel }: PanelProps & { visible: boolean }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isHidden = use(DialogsHiddenContext);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible && !isHidden}
      animationType={isHidden ? 'none' : 'fade'}
      onRequestClose={panel.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View style={[styles.stage, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Panel {...panel} />
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

function Panel({ title, onClose, tone = 'accent', children }: PanelProps): ReactElement {
  const colors = useColors();
  const scale = useEased(1, durationMs.dialog, 0.92);
  const grow = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.card }, grow]}
    >
      <View style={[styles.titleRow, { borderColor: colors.ink[tone] }]}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton plain icon="close" label="Close" tone="supporting" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { width: '88%', maxHeight: '82%', overflow: 'hidden', borderRadius: radius.dialog },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 4,
  },
  title: { flex: 1, paddingVertical: 10 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
