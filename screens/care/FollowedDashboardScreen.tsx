import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { LoadingCard } from '@/components/feedback/LoadingCard';
import { Notice } from '@/components/feedback/Notice';
import { FooterBar } from '@/components/layout/FooterBar';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { useCareCall, useFollowing } from '@/hooks/account/useCare';
import { useHasGoneQuiet, useLastSynced, useWearerName } from '@/hooks/readings/useWearer';
import type { ScreenProps } from '@/navigation/routes';
import { FollowedBadges } from '@/screens/care/FollowedBadges';
import { FollowedSosNotice } from '@/screens/care/FollowedSosNotice';
import { Overview } from '@/screens/readings/Overview';
import { CutOffNotice } from '@/screens/status/CutOffNotice';

export function FollowedDashboardScreen({
  navigation,
  route,
}: ScreenProps<'FollowedDashboard'>): ReactElement {
  const { wearerId } = route.params;
  const name = useWearerName(wearerId);
  const isLoaded = useFollowing(({ latest }) => wearerId in latest);
  const isCutOff = useFollowing((following) => following.isCutOff);
  const hasGoneQuiet = useHasGoneQuiet(wearerId);
  const stopFollowing = useCareCall('stopFollowing');
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Page
      header={
        <PushedHeader title={name} subtitle={useLastSynced(wearerId)} onBack={navigation.goBack} />
      }
      footer={
        <FooterBar>
          <Button
            icon="document-text-outline"
            label="See reports"
            onPress={() => navigation.navigate('FollowedReports', { wearerId })}
          />
        </FooterBar>
      }
    >
      <FollowedSosNotice wearerId={wearerId} />
      <FollowedBadges wearerId={wearerId} />
      {isCutOff && <CutOffNotice />}
      {hasGoneQuiet && (
        <Notice
          tone="low"
          text="No readings have come for longer than expected. The bracelet or phone may be off, so it is worth checking in."
        />
      )}
      {isLoaded ? (
        <Overview
          wearerId={wearerId}
          emptyTitle="No readings yet"
          emptyText="They appear here as soon as the bracelet has measured."
        />
      ) : (
        <LoadingCard label="Loading readings" />
      )}
      <Button variant="secondary" label="Stop following" onPress={() => setIsLeaving(true)} />
      <ConfirmDialog
        danger
        visible={isLeaving}
        title={`Stop following ${name}?`}
        message="You will no longer see their readings or be told of an SOS, unless they invite you again."
        confirmLabel="Yes, stop following"
        busy={stopFollowing.isBusy}
        error={stopFollowing.failure?.message}
        onConfirm={() => stopFollowing.run({ wearerId })}
        onCancel={() => setIsLeaving(false)}
      />
    </Page>
  );
}
