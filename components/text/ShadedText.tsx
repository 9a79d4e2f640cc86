import MaskedView from '@react-native-masked-view/masked-view';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/text/AppText';
import { shade } from '@/theme/blend';
import { useColors } from '@/theme/colors';

interface ShadedTextProps extends Pick<
  AppTextProps,
  'tone' | 'centered' | 'numberOfLines' | 'maxFontSizeMultiplier'
> {
  variant: 'title' | 'heading' | 'heroValue' | 'value';
  children: string;
}

/** A title or value that shades from a lighter top to a darker base. */
export function ShadedText({ tone = 'accent', ...textProps }: ShadedTextProps): ReactElement {
  const colors = useColors();
  const isHeading = textProps.variant === 'title' || textProps.variant === 'heading';

  return (
    // Screen readers cannot reach a mask, so the wrapper speaks for it.
    <View
      accessible
      role={isHeading ? 'heading' : undefined}
      aria-label={textProps.children}
      style={styles.wrapper}
    >
      <MaskedView
        androidRenderingMode="software"
        maskElement={<AppText {...textProps} tone={tone} role="none" />}
      >
        <LinearGradient colors={shade(colors.ink[tone])}>
          <AppText {...textProps} aria-hidden style={styles.sizer} />
        </LinearGradient>
      </MaskedView>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapper: { flexShrink: 1 },
  sizer: { opacity: 0 },
});
