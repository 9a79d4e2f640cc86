import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { callableInputs } from '@/domain/callables';
import { useRequestCode } from '@/hooks/account/useSignIn';
import type { ScreenProps } from '@/navigation/routes';
import { EMAIL_FIELD } from '@/screens/forms/fieldKinds';
import { SubmitButton } from '@/screens/forms/SubmitButton';
import { CodeCard } from '@/screens/onboarding/CodeCard';

export function EmailCodeScreen({ navigation, route }: ScreenProps<'EmailCode'>): ReactElement {
  const requestCode = useRequestCode();
  const [sentTo, setSentTo] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(callableInputs.requestCode),
    defaultValues: route.params,
  });
  const submit = handleSubmit(({ email }) => requestCode.run({ email }, () => setSentTo(email)));

  return (
    <Page header={<PushedHeader title="Emailed code" onBack={navigation.goBack} />}>
      {sentTo ? (
        <CodeCard email={sentTo} />
      ) : (
        <Card wash="accent">
          <AppText tone="supporting">
            We will email you a code and a link. Either one signs you in, with no password to
            remember.
          </AppText>
          <FormField control={control} name="email" {...EMAIL_FIELD} />
          <SubmitButton label="Send code" action={requestCode} onPress={submit} />
        </Card>
      )}
    </Page>
  );
}
