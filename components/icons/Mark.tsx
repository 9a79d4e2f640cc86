import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/theme/colors';

/** Wristward's mark: a bracelet, closed by its bead, around a pulse. */
export function Mark(): ReactElement {
  const { accent } = useColors().ink;

  return (
    <Svg aria-hidden width={72} height={72} viewBox="0 0 100 100">
      <G fill="none" stroke={accent} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M68.3 16.6A39 39 0 1 1 31.7 16.6" strokeWidth={9} />
        <Path d="M26 53H37L44 37L55 68L62 53H74" strokeWidth={6.5} />
      </G>
      <Circle cx={50} cy={12} r={8.5} fill={accent} />
    </Svg>
  );
}
