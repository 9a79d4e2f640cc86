import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { withOpacity } from '@/theme/blend';
import { useColors } from '@/theme/colors';

/** Dots and a glow that rise from the foot of the page and fade on the way up. */
export function PageBackground(): ReactElement {
  const { page, glow } = useColors();
  const dotsId = useId();

  return (
    <View style={styles.lowerPage}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={dotsId} width={18} height={18} patternUnits="userSpaceOnUse">
            <Circle cx={9} cy={9} r={1.3} fill={glow} fillOpacity={0.2} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${dotsId})`} />
      </Svg>
      <LinearGradient colors={[page, withOpacity(page, 0)]} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[withOpacity(glow, 0), withOpacity(glow, 0.25)]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lowerPage: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '62%',
    pointerEvents: 'none',
  },
});
