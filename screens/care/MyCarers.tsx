import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/feedback/Chip';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { LoadingCard } from '@/components/feedback/LoadingCard';
import { Avatar } from '@/components/icons/Avatar';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import type { CareLink } from '@/domain/account/careLink';
import { useCareCall, useMyCarers } from '@/hooks/account/useCare';
import { InviteCard, type InviteForm } from '@/screens/care/InviteCard';
import { CutOffNotice } from '@/screens/status/CutOffNotice';

export function MyCarers({ inviteForm }: { inviteForm: InviteForm }): ReactElement {
  const { items: links, isCutOff } = useMyCarers();

  return (
    <>
      {isCutOff && <CutOffNotice />}
      {!links && !isCutOff && <LoadingCard label="Loading your carers" />}
      {links?.map((link) => (
        <CarerCard key={link.carerEmail} link={link} />
      ))}
      <InviteCard form={inviteForm} />
    </>
  );
}

function CarerCard({ link: { carerEmail, carerName, state } }: { link: CareLink }): ReactElement {
  const revoke = useCareCall('revokeCarer');
  const [isConfirming, setIsConfirming] = useState(false);
  const name = carerName ?? carerEmail;

  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={carerName ? carerEmail : 'Sees nothing until they accept'}
      />
      <Row justify="space-between">
        {state === 'accepted' ? (
          <Chip tone="normal" icon="checkmark-circle" label="Accepted" />
        ) : (
          <Chip tone="low" icon="time" label="Pending" />
        )}
        <Button
          variant="plain"
          label="Revoke"
          aria-label={`Revoke ${name}`}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ConfirmDialog
        danger
        visible={isConfirming}
        title="Revoke access?"
        message={`${name} will not see your readings or be told when you need help.`}
        confirmLabel="Revoke access"
        busy={revoke.isBusy}
        error={revoke.failure?.message}
        onConfirm={() => revoke.run({ email: carerEmail })}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
