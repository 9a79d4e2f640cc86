import type { ReactElement } from 'react';

import { ScoreRing } from '@/components/charts/ScoreRing';
import { EmptyState } from '@/components/feedback/EmptyState';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { Disclaimer } from '@/components/text/Disclaimer';
import { TIPS } from '@/data/tips';
import { chooseTips, type PromptedTip } from '@/domain/insights/tips';
import { METRIC_FACTS } from '@/domain/metrics';
import { describeValue } from '@/domain/readings/format';
import { useUnits } from '@/hooks/account/useSettings';
import { useLatest, useToday, useTodaysReading } from '@/hooks/readings/useWearer';
import { useAge } from '@/hooks/useClock';
import { useLogin } from '@/hooks/useSession';
import { useStackNavigation } from '@/navigation/routes';
import { AccountHeader } from '@/screens/tabs/AccountHeader';

const RING_SIZE = 128;
const SCALES = { mood: 'Higher is brighter', fatigue: 'Higher is more tired' };

export function WellbeingScreen(): ReactElement {
  const { userId } = useLogin();
  const latest = useLatest(userId, (readings) => readings);
  const tips = chooseTips(TIPS, latest, useToday(userId));

  return (
    <Page header={<AccountHeader title="Wellbeing" />}>
      <Columns minWidth={160}>
        <ScoreCard wearerId={userId} metric="mood" />
        <ScoreCard wearerId={userId} metric="fatigue" />
      </Columns>
      <AppText variant="heading">Tips for today</AppText>
      {tips.map((prompted, index) => (
        <TipCard key={prompted.tip.id} {...prompted} order={index} />
      ))}
      {tips.length === 0 && (
        <Card>
          <EmptyState
            icon="bulb-outline"
            title="No tips yet"
            text="Tips follow from today’s readings. Take a measurement from the Dashboard."
          />
        </Card>
      )}
      <Disclaimer />
    </Page>
  );
}

function ScoreCard({
  wearerId,
  metric,
}: {
  wearerId: string;
  metric: 'mood' | 'fatigue';
}): ReactElement {
  const navigation = useStackNavigation();
  const reading = useTodaysReading(wearerId, metric);
  const age = useAge(reading?.takenAt);
  const { label } = METRIC_FACTS[metric];
  const score = reading ? Math.round(reading.value) : null;
  const spoken = reading ? `${label}: ${score} of 100, ${age}` : `${label}: no reading today`;

  return (
    <Card
      fill
      wash="accent"
      label={label}
      icon={METRIC_ICONS[metric]}
      accessibilityLabel={spoken}
      onPress={() => navigation.navigate('MetricDetail', { wearerId, metric })}
    >
      <ScoreRing size={RING_SIZE} value={score} summary={`${label} ring`} />
      <AppText centered variant="caption" tone="supporting">
        {age ? `${SCALES[metric]}\n${age}` : 'No reading today'}
      </AppText>
    </Card>
  );
}

function TipCard({ tip, reading, order }: PromptedTip & { order: number }): ReactElement {
  const { label, noun } = METRIC_FACTS[tip.metric];
  const value = describeValue(reading, useUnits());
  const age = useAge(reading.takenAt);

  return (
    <Card order={order} label={label} icon={METRIC_ICONS[tip.metric]}>
      <AppText variant="tip">{tip.text}</AppText>
      <AppText variant="caption" tone="supporting">
        Because your {noun} was {value}, {age}.
      </AppText>
    </Card>
  );
}
