import type { ReactElement } from 'react';

import { Chip } from '@/components/feedback/Chip';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Value } from '@/components/text/Value';
import type { Figures } from '@/domain/insights/figures';
import { METRIC_FACTS } from '@/domain/metrics';
import type { DaySummary } from '@/domain/readings/daySummary';
import { formatValue, unitOf } from '@/domain/readings/format';
import type { Period } from '@/domain/time/period';
import { useUnits } from '@/hooks/account/useSettings';
import { Trend } from '@/screens/readings/Trend';

interface ReportCardProps {
  wearerId: string;
  figures: Figures;
  period: Period;
  summaries: DaySummary[];
}

export function ReportCard({ figures, ...trend }: ReportCardProps): ReactElement {
  const { metric, mean, outOfRange } = figures;
  const units = useUnits();

  return (
    <Card
      testID={`report-${metric}`}
      label={METRIC_FACTS[metric].label}
      icon={METRIC_ICONS[metric]}
      wash="accent"
    >
      <Row justify="space-between">
        <Value value={formatValue(mean, units)} unit={`${unitOf(metric, units)} on average`} />
        {outOfRange > 0 && <Chip tone="low" icon="warning" label={`${outOfRange} out of range`} />}
      </Row>
      <Trend {...trend} metric={metric} />
    </Card>
  );
}
