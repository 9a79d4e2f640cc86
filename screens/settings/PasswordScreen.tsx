import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { newPasswordSchema } from '@/domain/account/credentials';
import { useSetPassword } from '@/hooks/account/useSignIn';
import type { ScreenProps } from '@/navigation/routes';
import { DiscardChangesDialog } from '@/screens/forms/DiscardChangesDialog';
import { NEW_PASSWORD_FIELD } from '@/screens/forms/fieldKinds';
import { SubmitButton } from '@/screens/forms/SubmitButton';
import { showToast } from '@/stores/toast';

const formSchema = z.object({ password: newPasswordSchema });

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactElement {
  const setPassword = useSetPassword();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const isSavingOrSaved = formState.isSubmitSuccessful && !setPassword.failure;

  function onSaved(): void {
    showToast('Password saved');
    navigation.goBack();
  }

  function confirmByCode(): void {
    setPassword.reset();
    navigation.navigate('ConfirmEmail');
  }

  return (
    <Page header={<PushedHeader title="Password" onBack={navigation.goBack} />}>
      <Card wash="accent">
        <FormField control={control} name="password" {...NEW_PASSWORD_FIELD} label="New password" />
        <SubmitButton
          label="Save password"
          action={setPassword}
          onPress={handleSubmit((input) => setPassword.run(input, onSaved))}
        />
        {setPassword.failure?.reason === 'recentSignInNeeded' && (
          <Button variant="secondary" label="Email me a code" onPress={confirmByCode} />
        )}
      </Card>
      <DiscardChangesDialog hasChanges={formState.isDirty && !isSavingOrSaved} />
    </Page>
  );
}
