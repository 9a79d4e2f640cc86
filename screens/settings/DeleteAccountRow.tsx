import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { ListRow } from '@/components/layout/ListRow';
import { useDeleteAccount } from '@/hooks/account/useSignOut';

const FIRST_QUESTION = {
  title: 'Delete your account?',
  message: 'All your readings, contacts and links with carers will be deleted.',
  confirmLabel: 'Continue',
};

const LAST_QUESTION = {
  title: 'Are you sure?',
  message: 'This cannot be undone, and nobody will be alerted for you any more.',
  confirmLabel: 'Delete for good',
};

export function DeleteAccountRow(): ReactElement {
  const deleteAccount = useDeleteAccount();
  const [asking, setAsking] = useState<'first' | 'last'>();

  return (
    <>
      <ListRow icon="trash" tone="high" title="Delete account" onPress={() => setAsking('first')} />
      <ConfirmDialog
        danger
        visible={asking !== undefined}
        {...(asking === 'last' ? LAST_QUESTION : FIRST_QUESTION)}
        busy={deleteAccount.isBusy}
        error={deleteAccount.failure?.message}
        onConfirm={() => (asking === 'last' ? deleteAccount.run() : setAsking('last'))}
        onCancel={() => setAsking(undefined)}
      />
    </>
  );
}
