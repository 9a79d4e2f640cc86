import type { ReactElement } from 'react';

import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { type PromptedTip } from '@/domain/insights/tips';
import { METRIC_FACTS } from '@/domain/metrics';
import { describeValue } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';
import { useAge } from '@/hooks/useClock';

export function TipCard({ tip, reading, order }: PromptedTip & { order: number }): ReactElement {
  const { label, noun } = METRIC_FACTS[tip.metric];
  const value = describeValue(reading, useUnits());
  const age = useAge(reading.takenAt);

  return (
    <Card order={order} label={label} icon={METRIC_ICONS[tip.metric]} wash="accent">
      <AppText variant="tip">{tip.text}</AppText>
      <AppText variant="caption" tone="supporting">
        Because your {noun} was {value}, {age}.
      </AppText>
    </Card>
  );
}
