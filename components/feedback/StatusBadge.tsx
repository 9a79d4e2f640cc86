import type { ReactElement } from 'react';

import { Chip, type ChipProps } from '@/components/feedback/Chip';
import type { Status } from '@/domain/reading';

const BADGES: Record<Status, ChipProps> = {
  normal: { label: 'Normal', icon: 'checkmark-circle' },
  low: { label: 'Low', icon: 'arrow-down-circle' },
  high: { label: 'High', icon: 'arrow-up-circle' },
};

export function StatusBadge({ status }: { status: Status }): ReactElement {
  return <Chip {...BADGES[status]} tone={status} />;
}
