import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, type StrokeProps } from 'react-native-svg';

import { STROKES } from '@/components/charts/strokes';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { space } from '@/theme/layout';

interface LegendProps {
  lines?: { label: string; color: string }[];
  hasRanges?: boolean;
  hasLimits: boolean;
}

const SAMPLE_WIDTH = 18;
const SAMPLE_HEIGHT = 8;

/** Names the marks on a chart that do not explain themselves. */
export function Legend({
  lines = [],
  hasRanges = false,
  hasLimits,
}: LegendProps): ReactElement | null {
  const { ink } = useColors();
  const hasSeveralLines = lines.length > 1;
  if (!hasSeveralLines && !hasRanges && !hasLimits) return null;

  const limitLabel = hasSeveralLines ? `${lines[0]?.label} limit` : 'Alert limit';
  return (
    <View style={styles.legend}>
      {hasSeveralLines &&
        lines.map(({ label, color }) => (
          <Entry key={label} label={label} stroke={color} {...STROKES.series} />
        ))}
      {hasRanges && <Entry label="Day’s range" stroke={ink.accent} {...STROKES.range} />}
      {hasLimits && <Entry label={limitLabel} stroke={ink.low} {...STROKES.limit} />}
    </View>
  );
}

function Entry({ label, ...stroke }: StrokeProps & { label: string }): ReactElement {
  return (
    <View style={styles.entry}>
      <Svg width={SAMPLE_WIDTH} height={SAMPLE_HEIGHT}>
        <Line x1={0} x2={SAMPLE_WIDTH} y1={SAMPLE_HEIGHT / 2} y2={SAMPLE_HEIGHT / 2} {...stroke} />
      </Svg>
      <AppText variant="caption" tone="supporting">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
