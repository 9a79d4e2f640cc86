import type { ReactElement } from 'react';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { SleepDonut } from '@/components/charts/SleepDonut';
import { EmptyState } from '@/components/feedback/EmptyState';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { Stats } from '@/components/text/Stats';
import { Value } from '@/components/text/Value';
import { METRIC_EXPLAINERS } from '@/data/explainers';
import type { Reading, Stages } from '@/domain/readings/reading';
import { formatMinutes } from '@/domain/time/elapsed';
import { clockTimeAt } from '@/domain/time/wallClock';
import { useTodaysReading } from '@/hooks/readings/useWearer';
import { SevenDaysCard } from '@/screens/readings/SevenDaysCard';
import { useColors } from '@/theme/colors';

const STAGES: { stage: keyof Stages; label: string }[] = [
  { stage: 'deep', label: 'Deep' },
  { stage: 'light', label: 'Light' },
  { stage: 'rem', label: 'REM' },
  { stage: 'awake', label: 'Awake' },
];

export function SleepSection({ wearerId }: { wearerId: string }): ReactElement {
  const night = useTodaysReading(wearerId, 'sleep');

  return (
    <>
      <Card
        order={0}
        wash="accent"
        label="Last night"
        icon={METRIC_ICONS.sleep}
        explainer={{ title: 'Sleep', paragraphs: METRIC_EXPLAINERS.sleep }}
      >
        {night ? (
          <Night night={night} />
        ) : (
          <EmptyState
            icon={METRIC_ICONS.sleep}
            title="No sleep recorded for last night"
            text="Wear your bracelet to bed, and your night appears here in the morning."
          />
        )}
      </Card>
      <SevenDaysCard wearerId={wearerId} metrics={['sleep']} label="Score, last 7 nights" />
    </>
  );
}

function Night({ night }: { night: Reading }): ReactElement {
  const colors = useColors();
  const { value2: minutesAsleep, stages, takenAt, utcOffsetMin } = night;
  const score = Math.round(night.value);
  const summary = `Sleep score ${score} of 100`;
  const parts =
    stages &&
    STAGES.map(({ stage, label }) => ({
      label,
      minutes: stages[stage],
      color: colors.sleep[stage],
    }));

  return (
    <>
      <Row justify="space-between">
        <Value
          value={minutesAsleep === undefined ? null : formatMinutes(minutesAsleep)}
          unit="asleep"
        />
        <AppText variant="caption" tone="supporting">
          Woke at {clockTimeAt(takenAt, utcOffsetMin)}
        </AppText>
      </Row>
      {parts ? (
        <SleepDonut score={score} stages={parts} summary={summary} />
      ) : (
        <ScoreRing value={score} summary={summary} />
      )}
      {parts && (
        <Stats items={parts.map((part) => ({ ...part, value: formatMinutes(part.minutes) }))} />
      )}
    </>
  );
}
