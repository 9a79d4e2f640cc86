import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { countOf } from '@/domain/numberText';
import { useSignOut, useUploadUnsent } from '@/hooks/account/useSignOut';

function warningFor(unsentCount: number): string {
  const always = 'Measuring, alerts and SOS stop on this phone until you sign in again.';
  if (unsentCount === 0) return always;
  return `${countOf(unsentCount, 'change')} could not be uploaded, and will wait on this phone for your return. ${always}`;
}

export function SignOutButton(): ReactElement {
  const upload = useUploadUnsent();
  const signOut = useSignOut();
  const [unsentCount, setUnsentCount] = useState<number>();

  return (
    <>
      <Button
        variant="secondary"
        label="Sign out"
        busy={upload.isBusy}
        onPress={() => upload.run(undefined, setUnsentCount)}
      />
      <ConfirmDialog
        visible={unsentCount !== undefined}
        title="Sign out?"
        message={warningFor(unsentCount ?? 0)}
        confirmLabel="Yes, sign out"
        busy={signOut.isBusy}
        error={signOut.failure?.message}
        onConfirm={signOut.run}
        onCancel={() => setUnsentCount(undefined)}
      />
    </>
  );
}
