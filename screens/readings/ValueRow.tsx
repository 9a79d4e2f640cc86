import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/feedback/StatusBadge';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { ListRow } from '@/components/layout/ListRow';
import type { MeasuredValue } from '@/domain/bracelet/measurement';
import { BP_CAVEAT, formatWithUnit } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';

interface ValueRowProps {
  value: MeasuredValue;
  detail: string;
  isOld?: boolean;
}

/** One metric's value and status, in a list of different metrics. */
export function ValueRow({ value, detail, isOld = false }: ValueRowProps): ReactElement {
  return (
    <ListRow
      variant="value"
      icon={METRIC_ICONS[value.metric]}
      tone={isOld ? 'quiet' : value.status}
      title={formatWithUnit(value, useUnits())}
      detail={value.metric === 'bp' ? `${detail}\n${BP_CAVEAT}` : detail}
      badge={<StatusBadge status={value.status} isOld={isOld} />}
    />
  );
}
