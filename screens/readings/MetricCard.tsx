import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/feedback/StatusBadge';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { Value } from '@/components/text/Value';
import { METRIC_EXPLAINERS } from '@/data/explainers';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import { describeValue, formatValue, unitOf } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';
import { useHasGoneQuiet, useLatestReading } from '@/hooks/readings/useWearer';
import { useAge } from '@/hooks/useClock';
import { Caveat } from '@/screens/readings/Caveat';

interface MetricCardProps {
  wearerId: string;
  metric: Metric;
  isLarge?: boolean;
  /** Without it the card explains its metric instead. */
  onPress?: () => void;
}

/** A metric's latest value. Each card watches only its own metric. */
export function MetricCard({
  wearerId,
  metric,
  isLarge = false,
  onPress,
}: MetricCardProps): ReactElement {
  const reading = useLatestReading(wearerId, metric);
  const age = useAge(reading?.takenAt);
  const isOld = useHasGoneQuiet(wearerId);
  const units = useUnits();

  const { label } = METRIC_FACTS[metric];
  const tone = isOld || !reading ? 'quiet' : reading.status;
  const spoken = reading
    ? `${describeValue(reading, units)}, ${isOld ? 'was ' : ''}${reading.status}, ${age}`
    : 'no reading yet';

  return (
    <Card
      fill={!isLarge}
      label={onPress ? label : 'Latest'}
      icon={METRIC_ICONS[metric]}
      wash={tone}
      watermark={isLarge ? METRIC_ICONS[metric] : undefined}
      explainer={onPress ? undefined : { title: label, paragraphs: METRIC_EXPLAINERS[metric] }}
      accessibilityLabel={`${label}: ${spoken}`}
      onPress={onPress}
    >
      <Value
        hero={isLarge}
        tone={tone === 'normal' ? 'main' : tone}
        value={reading ? formatValue(reading, units) : null}
        unit={unitOf(metric, units)}
      />
      <Row>
        {reading && <StatusBadge status={reading.status} isOld={isOld} />}
        <AppText variant="caption" tone="supporting">
          {age ?? 'No reading yet'}
        </AppText>
      </Row>
      <Caveat metric={metric} />
    </Card>
  );
}
