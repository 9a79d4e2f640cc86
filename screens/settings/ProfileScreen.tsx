import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ChoicePills } from '@/components/controls/ChoicePills';
import { FormField } from '@/components/forms/FormField';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { nameSchema, strideSchema, userSchema } from '@/domain/account/user';
import { useSettings, useSettingsChanges } from '@/hooks/account/useSettings';
import { NAME_FIELD } from '@/screens/forms/fieldKinds';
import { FormPage } from '@/screens/forms/FormPage';

const formSchema = z.object({
  displayName: nameSchema,
  units: userSchema.shape.units,
  strideM: strideSchema,
});

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'miles', label: 'Miles' },
];

export function ProfileScreen(): ReactElement {
  const { saveProfile } = useSettingsChanges();
  const displayName = useSettings(({ user }) => user?.displayName ?? '');
  const { units, strideM } = useSettings(({ preferences }) => preferences);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, units, strideM: String(strideM) },
  });

  return (
    <FormPage title="Profile" form={form} onSave={saveProfile} savedText="Profile saved">
      <Card wash="accent">
        <FormField control={form.control} name="displayName" {...NAME_FIELD} />
      </Card>
      <Card label="Distance" icon={METRIC_ICONS.distance}>
        <Controller
          control={form.control}
          name="units"
          render={({ field }) => (
            <ChoicePills
              label="Units"
              options={UNITS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormField
          control={form.control}
          name="strideM"
          label="Stride in metres"
          hint="The length of one step. Earlier days keep the distance they had."
          keyboardType="decimal-pad"
        />
      </Card>
    </FormPage>
  );
}
