import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '@/components/controls/Button';
import { ErrorText } from '@/components/feedback/ErrorText';
import { Columns } from '@/components/layout/Columns';
import { FooterBar } from '@/components/layout/FooterBar';
import { durationMs, useEased } from '@/theme/motion';

interface SaveBarProps {
  /** True once the form has changed. */
  visible: boolean;
  onSave: () => void;
  onCancel: () => void;
  /** Why the last save failed. */
  error?: string;
}

// Narrow enough that the buttons stay side by side at large text, leaving room for the form.
const MIN_BUTTON_WIDTH = 68;
const RISE = 24;

export function SaveBar({ visible, onSave, onCancel, error }: SaveBarProps): ReactElement {
  const shown = useEased(visible ? 1 : 0, durationMs.slide);
  const rise = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: RISE * (1 - shown.get()) }],
  }));

  return (
    <Animated.View
      aria-hidden={!visible}
      style={[{ pointerEvents: visible ? 'auto' : 'none' }, rise]}
    >
      <FooterBar>
        <ErrorText text={error} />
        <Columns minWidth={MIN_BUTTON_WIDTH}>
          <Button variant="secondary" label="Cancel" onPress={onCancel} />
          <Button label="Save" haptic="medium" onPress={onSave} />
        </Columns>
      </FooterBar>
    </Animated.View>
  );
}
