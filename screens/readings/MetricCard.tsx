import type { ReactElement, ReactNode } from 'react';

import { StatusBadge } from '@/components/feedback/StatusBadge';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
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
  /** A half card shares its row in Columns. */
  size: 'hero' | 'wide' | 'half';
  /** A small chart beside the value. */
  aside?: ReactNode;
  /** Without it the card explains its metric instead. */
  onPress?: () => void;
}

/** A metric's latest value. Each card watches only its own metric. */
export function MetricCard({
  wearerId,
  metric,
  size,
  aside,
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
      fill={size === 'half'}
      label={onPress ? label : 'Latest'}
      icon={METRIC_ICONS[metric]}
      wash={tone}
      watermark={size === 'half' || aside ? undefined : METRIC_ICONS[metric]}
      explainer={onPress ? undefined : { title: label, paragraphs: METRIC_EXPLAINERS[metric] }}
      accessibilityLabel={`${label}: ${spoken}`}
      onPress={onPress}
    >
      <Row justify="space-between">
        <Stack>
          <Value
            hero={size === 'hero'}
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
        </Stack>
        {aside}
      </Row>
    </Card>
  );
}
