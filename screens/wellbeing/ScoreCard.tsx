import type { ReactElement } from 'react';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { METRIC_FACTS } from '@/domain/metrics';
import { useTodaysReading } from '@/hooks/readings/useWearer';
import { useAge } from '@/hooks/useClock';
import { useStackNavigation } from '@/navigation/routes';

const RING_SIZE = 128;
const SCALES = { mood: 'Higher is brighter', fatigue: 'Higher is more tired' };

export function ScoreCard({
  wearerId,
  metric,
}: {
  wearerId: string;
  metric: 'mood' | 'fatigue';
}): ReactElement {
  const navigation = useStackNavigation();
  const reading = useTodaysReading(wearerId, metric);
  const age = useAge(reading?.takenAt);
  const { label } = METRIC_FACTS[metric];
  const score = reading ? Math.round(reading.value) : null;
  const spoken = reading ? `${label}: ${score} of 100, ${age}` : `${label}: no reading today`;

  return (
    <Card
      fill
      wash="accent"
      label={label}
      icon={METRIC_ICONS[metric]}
      accessibilityLabel={spoken}
      onPress={() => navigation.navigate('MetricDetail', { wearerId, metric })}
    >
      <ScoreRing size={RING_SIZE} value={score} summary={`${label} ring`} />
      <AppText centered variant="caption" tone="supporting">
        {age ? `${SCALES[metric]}\n${age}` : 'No reading today'}
      </AppText>
    </Card>
  );
}
