import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { METRIC_FACTS } from '@/domain/metrics';
import { useLatest } from '@/hooks/readings/useWearer';

/** Points to the cards that could be missed. Heart rate's is always in view. */
export function OutOfRangeNotice({ wearerId }: { wearerId: string }): ReactElement | null {
  const nouns = useLatest(wearerId, (readings) =>
    Object.values(readings)
      .filter(({ metric, status }) => metric !== 'hr' && status !== 'normal')
      .map(({ metric }) => METRIC_FACTS[metric].noun),
  );
  if (nouns.length === 0) return null;

  return <Notice tone="low" text={`Out of range when last measured: ${nouns.join(', ')}.`} />;
}
