import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { tint, withOpacity } from '@/theme/blend';
import { useColors } from '@/theme/colors';

const BLUR_INTENSITY = { light: 28, dark: 34 };

/** A bar that content scrolls beneath. It is opaque on Android, where live blur is costly. */
export function Frost({ children, style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  const { scheme, card } = colors;
  const isBlurred = Platform.OS !== 'android';
  const backgroundColor = isBlurred ? withOpacity(card, 0.85) : card;
  // Opaque, since the fill stops short of the border and text would show through it.
  const { borderColor } = tint(colors, 'quiet');

  return (
    <View style={[{ borderColor }, style]} {...viewProps}>
      {isBlurred && (
        <BlurView
          tint={scheme}
          intensity={BLUR_INTENSITY[scheme]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      {children}
    </View>
  );
}
