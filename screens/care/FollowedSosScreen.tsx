import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingCard } from '@/components/feedback/LoadingCard';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { Disclaimer } from '@/components/text/Disclaimer';
import { isSosOver, type SosEvent } from '@/domain/sos/sosEvent';
import { describeMoment } from '@/domain/time/wallClock';
import { useCareCall } from '@/hooks/account/useCare';
import { useWearerName } from '@/hooks/readings/useWearer';
import { useAge } from '@/hooks/useClock';
import { useLogin } from '@/hooks/useSession';
import { useFollowedSosEvent, useSosReceipt } from '@/hooks/useSos';
import type { ScreenProps } from '@/navigation/routes';
import { SubmitButton } from '@/screens/forms/SubmitButton';
import { MetricCard } from '@/screens/readings/MetricCard';
import { Responders } from '@/screens/sos/Responders';
import { CutOffNotice } from '@/screens/status/CutOffNotice';

const CAUSES: Record<SosEvent['cause'], string> = {
  manual: 'SOS was pressed in the app',
  bracelet: 'SOS was pressed on the bracelet',
  threshold: 'An out-of-range reading set off an SOS',
};

export function FollowedSosScreen({ navigation, route }: ScreenProps<'FollowedSos'>): ReactElement {
  const { wearerId, sosEventId } = route.params;
  const { items, isCutOff } = useFollowedSosEvent(wearerId, sosEventId);
  const event = items?.[0];

  return (
    <Page
      header={
        <PushedHeader title="SOS" subtitle={useWearerName(wearerId)} onBack={navigation.goBack} />
      }
    >
      {isCutOff && <CutOffNotice />}
      {event ? <EventCard event={event} /> : <LoadingCard label="Loading the SOS" />}
      <MetricCard
        size="hero"
        wearerId={wearerId}
        metric="hr"
        onPress={() => navigation.navigate('MetricDetail', { wearerId, metric: 'hr' })}
      />
      <Button
        variant="secondary"
        label="See all readings"
        onPress={() => navigation.navigate('FollowedDashboard', { wearerId })}
      />
      <Disclaimer />
    </Page>
  );
}

function EventCard({ event }: { event: SosEvent }): ReactElement {
  const { id: sosEventId, userId: wearerId, cause, createdAt, utcOffsetMin, state } = event;
  const { userId } = useLogin();
  const name = useWearerName(wearerId);
  const age = useAge(createdAt);
  const receipt = useSosReceipt(wearerId, sosEventId).items?.[0];
  const answer = useCareCall('answerSos');
  const text = `${CAUSES[cause]} ${age}, at ${describeMoment(createdAt, utcOffsetMin)} their time.`;

  if (isSosOver(event)) {
    const title = state === 'cancelled' ? `${name} cancelled the SOS` : `${name} is OK`;
    return (
      <Card wash="normal">
        <EmptyState icon="checkmark-circle" tone="normal" title={title} text={text} />
      </Card>
    );
  }

  return (
    <Card wash="high">
      <EmptyState icon="alert-circle" tone="high" title={`${name} needs help`} text={text} />
      <Responders receipt={receipt} />
      {receipt && !(userId in receipt.responders) && (
        <SubmitButton
          label="I’m on it"
          action={answer}
          onPress={() => answer.run({ wearerId, sosEventId })}
        />
      )}
    </Card>
  );
}
