import { type ComponentType, type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DevControls } from '@/dev/panel/controls';
import { Panel } from '@/dev/panel/Panel';
import { lightColors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

// As narrow as the pages' gutter, so that it covers nothing.
const HANDLE_WIDTH = space.lg;
const HANDLE_HEIGHT = 72;

export function createPanelFrame(controls: DevControls): ComponentType<PropsWithChildren> {
  return function PanelFrame({ children }: PropsWithChildren): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <View style={styles.frame}>
        {children}
        {isOpen ? (
          <Panel controls={controls} onClose={() => setIsOpen(false)} />
        ) : (
          <Handle onPress={() => setIsOpen(true)} />
        )}
      </View>
    );
  };
}

function Handle({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
    >
      <Text allowFontScaling={false} style={styles.label}>
        Dev panel
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: HANDLE_WIDTH,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.callout,
    borderBottomLeftRadius: radius.callout,
    backgroundColor: lightColors.ink.supporting,
  },
  pressed: { opacity: 0.6 },
  label: {
    width: HANDLE_HEIGHT,
    color: lightColors.ink.onFill,
    fontSize: 11,
    textAlign: 'center',
    transform: [{ rotate: '-90deg' }],
  },
});
