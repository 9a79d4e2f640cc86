import { type ReactElement, useState } from 'react';

import { RangeSwitch } from '@/components/controls/RangeSwitch';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { Stats } from '@/components/text/Stats';
import { Value } from '@/components/text/Value';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import { formatValue, formatWithUnit } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';
import { useTodaysReading } from '@/hooks/readings/useWearer';
import { useAge } from '@/hooks/useClock';
import { SevenDaysCard } from '@/screens/activity/SevenDaysCard';

const CHARTED: Metric[] = ['steps', 'distance', 'kcal'];
const CHOICES = CHARTED.map((metric) => ({ value: metric, label: METRIC_FACTS[metric].label }));

export function MovementSection({ wearerId }: { wearerId: string }): ReactElement {
  const units = useUnits();
  const steps = useTodaysReading(wearerId, 'steps');
  const distance = useTodaysReading(wearerId, 'distance');
  const kcal = useTodaysReading(wearerId, 'kcal');
  const age = useAge((steps ?? kcal)?.takenAt);
  const [charted, setCharted] = useState<Metric>('steps');

  return (
    <>
      <Card order={0} wash="accent" label="Today" icon={METRIC_ICONS.steps}>
        <Value hero value={steps ? formatValue(steps, units) : null} unit="steps" />
        <Stats
          items={[
            { label: 'Distance', value: distance ? formatWithUnit(distance, units) : null },
            { label: 'Calories', value: kcal ? formatWithUnit(kcal, units) : null },
          ]}
        />
        <AppText variant="caption" tone="supporting">
          {age
            ? `Counted ${age}`
            : 'Nothing counted yet today. Wear your bracelet near this phone.'}
        </AppText>
      </Card>
      <SevenDaysCard wearerId={wearerId} metric={charted} label="Last 7 days">
        <RangeSwitch label="Chart" options={CHOICES} value={charted} onChange={setCharted} />
      </SevenDaysCard>
    </>
  );
}
