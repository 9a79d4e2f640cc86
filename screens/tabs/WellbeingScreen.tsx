import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { Page } from '@/components/layout/Page';
import { Disclaimer } from '@/components/text/Disclaimer';
import { SectionHeading } from '@/components/text/SectionHeading';
import { TIPS } from '@/data/tips';
import { chooseTips } from '@/domain/insights/tips';
import { useLatest, useToday } from '@/hooks/readings/useWearer';
import { useLogin } from '@/hooks/useSession';
import { SevenDaysCard } from '@/screens/readings/SevenDaysCard';
import { AccountHeader } from '@/screens/tabs/AccountHeader';
import { ScoreCard } from '@/screens/wellbeing/ScoreCard';
import { TipCard } from '@/screens/wellbeing/TipCard';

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
      <SectionHeading>Tips for today</SectionHeading>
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
      <SevenDaysCard
        wearerId={userId}
        metrics={['mood', 'fatigue']}
        label="Daily average, last 7 days"
      />
      <Disclaimer />
    </Page>
  );
}
