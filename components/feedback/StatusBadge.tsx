import type { ReactElement } from 'react';

import { Chip, type ChipProps } from '@/components/feedback/Chip';
import type { Status } from '@/domain/readings/reading';

const BADGES: Record<Status, ChipProps> = {
  normal: { label: 'Normal', icon: 'checkmark-circle' },
  low: { label: 'Low', icon: 'arrow-down-circle' },
  high: { label: 'High', icon: 'arrow-up-circle' },
};

/**
 * Only low and high get a pill, so that they stand out from a page of normal values.
 * An old value's badge is grey, so that it does not pass for how the wearer is now.
 */
export function StatusBadge({
  status,
  isOld = false,
}: {
  status: Status;
  isOld?: boolean;
}): ReactElement {
  if (isOld) return <Chip plain tone="quiet" icon="time-outline" label={`Was ${status}`} />;
  return <Chip {...BADGES[status]} tone={status} plain={status === 'normal'} />;
}
