import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { withOpacity } from '@/theme/blend';
import { useColors, type Tone } from '@/theme/colors';
import { radius } from '@/theme/layout';

export interface CardDecorationProps {
  /** Colours the top edge. */
  wash?: Tone;
  watermark?: IconName;
}

/** Clipped in a layer of its own, since clipping the card would cut off its shadow. */
export function CardDecoration({ wash, watermark }: CardDecorationProps): ReactElement {
  const tone = wash ?? 'accent';
  const color = useColors().ink[tone];

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      {wash && (
        <LinearGradient
          colors={[color, color, withOpacity(color, 0.18), withOpacity(color, 0)]}
          locations={[0, 0.035, 0.04, 1]}
          style={styles.wash}
        />
      )}
      {watermark && (
        <View style={styles.watermark}>
          <Icon name={watermark} size={130} tone={tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', borderRadius: radius.card, pointerEvents: 'none' },
  wash: { height: 64 },
  watermark: { position: 'absolute', right: -20, bottom: -52, opacity: 0.1 },
});
