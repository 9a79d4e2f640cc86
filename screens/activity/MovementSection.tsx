import type { ReactElement } from 'react';

import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { Stats } from '@/components/text/Stats';
import { Value } from '@/components/text/Value';
import { formatValue, formatWithUnit } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';
import { useTodaysReading } from '@/hooks/readings/useWearer';
import { useAge } from '@/hooks/useClock';
import { SevenDaysCard } from '@/screens/readings/SevenDaysCard';

export function MovementSection({ wearerId }: { wearerId: string }): ReactElement {
  const units = useUnits();
  const steps = useTodaysReading(wearerId, 'steps');
  const distance = useTodaysReading(wearerId, 'distance');
  const kcal = useTodaysReading(wearerId, 'kcal');
  const age = useAge((steps ?? kcal)?.takenAt);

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
      <SevenDaysCard
        wearerId={wearerId}
        metrics={['steps', 'distance', 'kcal']}
        label="Last 7 days"
      />
    </>
  );
}
