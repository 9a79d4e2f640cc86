import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { callableInputs } from '@/domain/callables';
import { useCareCall } from '@/hooks/account/useCare';
import { EMAIL_FIELD } from '@/screens/forms/fieldKinds';
import { SubmitButton } from '@/screens/forms/SubmitButton';
import { showToast } from '@/stores/toast';

export type InviteForm = UseFormReturn<{ email: string }>;

/** Held by the screen, so that a half-typed address outlasts a switch of section. */
export function useInviteForm(): InviteForm {
  return useForm({
    resolver: zodResolver(callableInputs.inviteCarer),
    defaultValues: { email: '' },
  });
}

export function InviteCard({ form }: { form: InviteForm }): ReactElement {
  const { control, handleSubmit, reset } = form;
  const invite = useCareCall('inviteCarer');

  function onInvited(): void {
    reset();
    showToast('Invitation sent');
  }

  return (
    <Card wash="accent" label="Invite a carer" icon="person-add">
      <AppText tone="supporting">
        A carer sees your readings, and is told when one is out of range or you call for help.
      </AppText>
      <FormField
        control={control}
        name="email"
        {...EMAIL_FIELD}
        label="Their email"
        autoComplete="off"
      />
      <SubmitButton
        label="Send invitation"
        action={invite}
        onPress={handleSubmit((input) => invite.run(input, onInvited))}
      />
    </Card>
  );
}
