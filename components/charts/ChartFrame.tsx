import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { STROKES } from '@/components/charts/strokes';
import { CHART_HEIGHT, type Plot } from '@/components/charts/usePlot';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { durationMs, useEased } from '@/theme/motion';
import { typography } from '@/theme/typography';

export interface AxisLabel {
  x: number;
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

interface ChartFrameProps {
  plot: Plot;
  xLabels: AxisLabel[];
  limits: readonly number[];
  summary: string;
  callout: { x: number; text: string } | undefined;
  onTap: (x: number) => void;
  children: ReactNode;
}

const AXIS_FONT = { fontFamily: typography.small.fontFamily, fontSize: typography.small.fontSize };

/** The axes, gridlines, touch handling and call-out that line and bar charts share. */
export function ChartFrame({
  plot,
  xLabels,
  limits,
  summary,
  callout,
  onTap,
  children,
}: ChartFrameProps): ReactElement {
  const colors = useColors();
  const axisText = { ...AXIS_FONT, fill: colors.ink.quiet };
  const offset = useEased(0, durationMs.chart, space.sm);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={summary}
      onLayout={plot.onLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => onTap(event.nativeEvent.locationX)}
      style={[styles.frame, rise]}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        {plot.yTicks.map(({ y, text }) => (
          <G key={y}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.hairline} />
            <SvgText {...axisText} x={plot.left - 10} y={y + 4} textAnchor="end">
              {text}
            </SvgText>
          </G>
        ))}
        {xLabels.map(({ x, text, anchor }) => (
          <SvgText key={text} {...axisText} x={x} y={CHART_HEIGHT - 4} textAnchor={anchor}>
            {text}
          </SvgText>
        ))}
        {limits.map((limit) => (
          <Line
            key={limit}
            x1={plot.left}
            x2={plot.right}
            y1={plot.yScale(limit)}
            y2={plot.yScale(limit)}
            stroke={colors.ink.low}
            {...STROKES.limit}
          />
        ))}
        {callout && (
          <Line
            x1={callout.x}
            x2={callout.x}
            y1={plot.top}
            y2={plot.bottom}
            stroke={colors.ink.quiet}
          />
        )}
        {children}
      </Svg>
      {callout && (
        // The spacers share the spare width, so the bubble follows the point but stays inside.
        <View style={styles.calloutRow}>
          <View style={{ flexGrow: callout.x }} />
          <View style={[styles.bubble, { backgroundColor: colors.ink.main }]}>
            <AppText variant="caption" tone="onFill" centered>
              {callout.text}
            </AppText>
          </View>
          <View style={{ flexGrow: plot.right - callout.x }} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // A touch is located within the view that it lands on, which must be the frame and not a shape.
  frame: { pointerEvents: 'box-only' },
  calloutRow: { position: 'absolute', top: -space.md, left: 0, right: 0, flexDirection: 'row' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.callout,
  },
});
