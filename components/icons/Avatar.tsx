import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { tint } from '@/theme/blend';
import { useColors } from '@/theme/colors';
import { radius, TOUCH_TARGET } from '@/theme/layout';

export function Avatar({ name }: { name: string }): ReactElement {
  const colors = useColors();
  const [initial] = Array.from(name.trim());

  return (
    <View aria-hidden style={[styles.circle, tint(colors, 'accent')]}>
      {initial ? (
        <AppText variant="heading" tone="accent" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" tone="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
