import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/feedback/StatusBadge';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { ListRow } from '@/components/layout/ListRow';
import type { MeasuredValue } from '@/domain/bracelet/measurement';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import { describeValue } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';

interface MeasuredRowProps {
  metric: Metric;
  value: MeasuredValue | undefined;
  isSupported: boolean;
  isOver: boolean;
}

export function MeasuredRow({
  metric,
  value,
  isSupported,
  isOver,
}: MeasuredRowProps): ReactElement {
  const units = useUnits();

  function detail(): string {
    if (value) return describeValue(value, units);
    if (!isSupported) return 'Not measured by this device';
    return isOver ? 'No reading' : 'Waiting';
  }

  return (
    <ListRow
      icon={METRIC_ICONS[metric]}
      tone={value?.status ?? 'quiet'}
      title={METRIC_FACTS[metric].label}
      detail={detail()}
      trailing={value && <StatusBadge status={value.status} />}
    />
  );
}
