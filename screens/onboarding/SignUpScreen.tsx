import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { emailSchema, newPasswordSchema } from '@/domain/account/credentials';
import { nameSchema } from '@/domain/account/user';
import { useSignUp } from '@/hooks/account/useSignIn';
import type { ScreenProps } from '@/navigation/routes';
import { DiscardChangesDialog } from '@/screens/forms/DiscardChangesDialog';
import { EMAIL_FIELD, NAME_FIELD, NEW_PASSWORD_FIELD } from '@/screens/forms/fieldKinds';
import { SubmitButton } from '@/screens/forms/SubmitButton';

const formSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const signUp = useSignUp();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });

  return (
    <Page header={<PushedHeader title="Sign up" onBack={navigation.goBack} />}>
      <Card wash="accent">
        <FormField control={control} name="displayName" {...NAME_FIELD} />
        <FormField control={control} name="email" {...EMAIL_FIELD} />
        <FormField control={control} name="password" {...NEW_PASSWORD_FIELD} />
        <SubmitButton
          label="Create account"
          action={signUp}
          onPress={handleSubmit((details) => signUp.run(details))}
        />
      </Card>
      <DiscardChangesDialog hasChanges={formState.isDirty} />
    </Page>
  );
}
