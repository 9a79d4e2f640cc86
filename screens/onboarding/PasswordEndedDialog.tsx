import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { AppText } from '@/components/text/AppText';
import { usePasswordEnded } from '@/stores/passwordEnded';

export function PasswordEndedDialog(): ReactElement {
  const close = (): void => usePasswordEnded.setState(false);

  return (
    <Dialog visible={usePasswordEnded()} title="Your old password has ended" onClose={close}>
      <AppText tone="supporting">
        This address had never been confirmed, so someone else could have chosen its password. We
        have ended that password and signed out other phones. In Settings you can set a new one, and
        check that the SOS contacts are yours.
      </AppText>
      <Button label="OK" onPress={close} />
    </Dialog>
  );
}
