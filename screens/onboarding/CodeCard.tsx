import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/controls/Button';
import { ErrorText } from '@/components/feedback/ErrorText';
import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { CODE_LIFETIME_MIN } from '@/domain/account/credentials';
import { callableInputs } from '@/domain/callables';
import { useRedeemCode, useRequestCode } from '@/hooks/account/useSignIn';
import { SubmitButton } from '@/screens/forms/SubmitButton';
import { showToast } from '@/stores/toast';

/** Takes the code that has just been sent to `email`. */
export function CodeCard({ email, onDone }: { email: string; onDone?: () => void }): ReactElement {
  const redeem = useRedeemCode();
  const requestCode = useRequestCode();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(callableInputs.redeemCode),
    defaultValues: { email, code: '' },
  });

  function startOver(): void {
    reset();
    redeem.reset();
    showToast('A new code is on its way');
  }

  return (
    <Card wash="accent" label="Check your email" icon="mail-outline">
      <AppText tone="supporting">
        We sent a code to {email}. It works for {CODE_LIFETIME_MIN} minutes.
      </AppText>
      <FormField
        control={control}
        name="code"
        label="Code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <SubmitButton
        label="Continue"
        action={redeem}
        onPress={handleSubmit((emailed) => redeem.run(emailed, onDone))}
      />
      <Button
        variant="plain"
        label="Send a new code"
        busy={requestCode.isBusy}
        onPress={() => requestCode.run({ email }, startOver)}
      />
      <ErrorText text={requestCode.failure?.message} />
    </Card>
  );
}
