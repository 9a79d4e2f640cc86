import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { nameSchema } from '@/domain/account/user';
import { useSettingsChanges } from '@/hooks/account/useSettings';
import { NAME_FIELD } from '@/screens/forms/fieldKinds';

const formSchema = z.object({ displayName: nameSchema });

/** For an account made by an emailed code, which has had no sign-up form. */
export function NameScreen(): ReactElement {
  const { saveProfile } = useSettingsChanges();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '' },
  });

  return (
    <Page header={<PushedHeader title="Welcome" subtitle="What shall we call you?" />}>
      <Card wash="accent">
        <FormField control={control} name="displayName" {...NAME_FIELD} />
        <Button label="Continue" onPress={handleSubmit(saveProfile)} />
      </Card>
    </Page>
  );
}
