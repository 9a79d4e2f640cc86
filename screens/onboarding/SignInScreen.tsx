import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/forms/FormField';
import { Mark } from '@/components/icons/Mark';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { ShadedText } from '@/components/text/ShadedText';
import { emailSchema } from '@/domain/account/credentials';
import { useSignIn } from '@/hooks/account/useSignIn';
import type { ScreenProps } from '@/navigation/routes';
import { EMAIL_FIELD } from '@/screens/forms/fieldKinds';
import { SubmitButton } from '@/screens/forms/SubmitButton';
import { space } from '@/theme/layout';

const formSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((credentials) => signIn.run(credentials));

  return (
    <Page centered>
      <View style={styles.brand}>
        <Mark />
        <ShadedText variant="title">Wristward</ShadedText>
        <AppText centered tone="supporting">
          Your health on your wrist, your family close by.
        </AppText>
      </View>
      <Card wash="accent">
        <FormField control={control} name="email" {...EMAIL_FIELD} />
        <FormField
          password
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={() => submit()}
        />
        <SubmitButton label="Sign in" action={signIn} onPress={submit} />
        <Button
          variant="plain"
          icon="mail-outline"
          label="Email me a code instead"
          onPress={() => navigation.navigate('EmailCode', { email: getValues('email') })}
        />
      </Card>
      <Button
        variant="secondary"
        label="Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, paddingBottom: space.sm },
});
