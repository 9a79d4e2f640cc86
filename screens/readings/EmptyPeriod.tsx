import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';

export function EmptyPeriod(): ReactElement {
  return (
    <EmptyState
      icon="calendar-outline"
      title="No readings in this period"
      text="Use the arrows to look at another one."
    />
  );
}
