import type { ReactElement } from 'react';

import { Dialog } from '@/components/feedback/Dialog';
import { AppText } from '@/components/text/AppText';
import type { EmailedCode } from '@/domain/account/credentials';
import { useRedeemCode } from '@/hooks/account/useSignIn';
import { useSessionState } from '@/hooks/useSession';
import { SubmitButton } from '@/screens/forms/SubmitButton';

interface SignInLinkDialogProps {
  linked: EmailedCode;
  onClose: () => void;
}

/** Asks first, or a link from a stranger could slip the wearer into the stranger's account. */
export function SignInLinkDialog({ linked, onClose }: SignInLinkDialogProps): ReactElement {
  const session = useSessionState();
  const redeem = useRedeemCode();
  const isForSomeoneElse = session.status === 'signedIn' && session.login.email !== linked.email;

  return (
    <Dialog visible title="Sign-in link" onClose={onClose}>
      {isForSomeoneElse ? (
        <AppText>This link is for {linked.email}. Sign out first to use it.</AppText>
      ) : (
        <>
          <AppText>Continue only if {linked.email} is your own address.</AppText>
          <SubmitButton
            label="Continue"
            action={redeem}
            onPress={() => redeem.run(linked, onClose)}
          />
        </>
      )}
    </Dialog>
  );
}
