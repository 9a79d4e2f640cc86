import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import type { Metric } from '@/domain/metrics';
import { BP_CAVEAT } from '@/domain/readings/format';

/** Blood pressure's caveat, and nothing for any other metric. */
export function Caveat({ metric }: { metric: Metric }): ReactElement | null {
  if (metric !== 'bp') return null;
  return (
    <AppText variant="caption" tone="supporting">
      {BP_CAVEAT}
    </AppText>
  );
}
