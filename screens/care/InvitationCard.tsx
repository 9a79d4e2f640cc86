import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ErrorText } from '@/components/feedback/ErrorText';
import { Avatar } from '@/components/icons/Avatar';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { ListRow } from '@/components/layout/ListRow';
import { AppText } from '@/components/text/AppText';
import type { CareLink } from '@/domain/account/careLink';
import { useCareCall } from '@/hooks/account/useCare';

export function InvitationCard({ link }: { link: CareLink }): ReactElement {
  const { wearerId, wearerName, wearerEmail } = link;
  const accept = useCareCall('acceptInvitation');
  const decline = useCareCall('declineInvitation');

  return (
    <Card wash="accent" label="Invitation" icon="mail-outline">
      <ListRow leading={<Avatar name={wearerName} />} title={wearerName} detail={wearerEmail} />
      <AppText tone="supporting">
        Accept to see their readings, and to be told when something is wrong.
      </AppText>
      <ErrorText text={(accept.failure ?? decline.failure)?.message} />
      <Columns>
        <Button
          variant="secondary"
          label="Decline"
          busy={decline.isBusy}
          disabled={accept.isBusy}
          onPress={() => decline.run({ wearerId })}
        />
        <Button
          label="Accept"
          haptic="medium"
          busy={accept.isBusy}
          disabled={decline.isBusy}
          onPress={() => accept.run({ wearerId })}
        />
      </Columns>
    </Card>
  );
}
