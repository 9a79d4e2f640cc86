import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingCard } from '@/components/feedback/LoadingCard';
import { Card } from '@/components/layout/Card';
import { useFollowing } from '@/hooks/account/useCare';
import { useLogin } from '@/hooks/useSession';
import { FollowedCard } from '@/screens/care/FollowedCard';
import { InvitationCard } from '@/screens/care/InvitationCard';
import { CutOffNotice } from '@/screens/status/CutOffNotice';
import { WarningBanner } from '@/screens/status/WarningBanner';

export function PeopleIFollow(): ReactElement {
  const { email } = useLogin();
  const links = useFollowing((following) => following.links);
  const isCutOff = useFollowing((following) => following.isCutOff);

  return (
    <>
      <WarningBanner only="notificationsDenied" />
      {isCutOff && <CutOffNotice />}
      {!links && !isCutOff && <LoadingCard label="Loading the people you follow" />}
      {links?.length === 0 && (
        <Card>
          <EmptyState
            icon="people-outline"
            title="You follow nobody yet"
            text={`Ask them to invite ${email} under My carers in their own app.`}
          />
        </Card>
      )}
      {links?.map((link) =>
        link.state === 'pending' ? (
          <InvitationCard key={link.wearerId} link={link} />
        ) : (
          <FollowedCard key={link.wearerId} wearerId={link.wearerId} />
        ),
      )}
    </>
  );
}
