import { type ReactElement, useState } from 'react';

import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { useRequestCode } from '@/hooks/account/useSignIn';
import { useLogin } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { SubmitButton } from '@/screens/forms/SubmitButton';
import { CodeCard } from '@/screens/onboarding/CodeCard';
import { showToast } from '@/stores/toast';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { email } = useLogin();
  const requestCode = useRequestCode();
  const [isSent, setIsSent] = useState(false);

  function onConfirmed(): void {
    showToast('Email confirmed');
    navigation.goBack();
  }

  return (
    <Page header={<PushedHeader title="Confirm email" onBack={navigation.goBack} />}>
      {isSent ? (
        <CodeCard email={email} onDone={onConfirmed} />
      ) : (
        <Card wash="accent">
          <AppText tone="supporting">
            We will email a code to {email}, to be sure that it is you.
          </AppText>
          <SubmitButton
            label="Send code"
            action={requestCode}
            onPress={() => requestCode.run({ email }, () => setIsSent(true))}
          />
        </Card>
      )}
    </Page>
  );
}
