import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors, type Tone } from '@/theme/colors';
import { typography, type TextVariant } from '@/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

// These start large, and would break in the middle of a word or number if they grew further.
const MAX_SCALE: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  heading: 1.7,
  countdown: 1.2,
  heroValue: 1.4,
  value: 1.7,
  smallValue: 1.7,
  button: 1.4,
};

export function AppText({
  variant = 'body',
  tone = 'main',
  centered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const isHeading = variant === 'title' || variant === 'heading';

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[
        styles.text,
        typography[variant],
        { color: colors.ink[tone] },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // In a row, text wraps instead of pushing its neighbours off the screen.
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
