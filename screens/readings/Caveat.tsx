import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import type { Metric } from '@/domain/metrics';
import { BP_CAVEAT } from '@/domain/readings/format';

/** Goes wherever a metric is shown, and speaks up for blood pressure. */
export function Caveat({ metric }: { metric: Metric }): ReactElement | null {
  if (metric !== 'bp') return null;
  return (
    <AppText variant="caption" tone="supporting">
      {BP_CAVEAT}
    </AppText>
  );
}
