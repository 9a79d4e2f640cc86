import type { ReactElement } from 'react';

import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { ListRow } from '@/components/layout/ListRow';
import type { MeasuredValue } from '@/domain/bracelet/measurement';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import { ValueRow } from '@/screens/readings/ValueRow';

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
  const { label } = METRIC_FACTS[metric];
  if (value) return <ValueRow value={value} detail={label} />;

  const progress = isOver ? 'No reading' : 'Waiting';
  return (
    <ListRow
      icon={METRIC_ICONS[metric]}
      tone="quiet"
      title={label}
      detail={isSupported ? progress : 'Not measured by this device'}
    />
  );
}
