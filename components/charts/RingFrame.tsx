import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { FIXED_TEXT_MAX_SCALE } from '@/theme/typography';

interface RingFrameProps {
  size: number;
  summary: string;
  /** Shapes drawn around the origin. */
  ring: ReactNode;
  children: ReactNode;
}

/** A ring with content at its centre. It grows with the phone's text size, so the content fits. */
export function RingFrame({ size, summary, ring, children }: RingFrameProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const side = size * Math.min(fontScale, FIXED_TEXT_MAX_SCALE);

  return (
    <View accessible role="img" aria-label={summary} style={styles.frame}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <G transform={`translate(${size / 2} ${size / 2})`}>{ring}</G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
