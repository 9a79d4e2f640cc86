import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ToggleRow } from '@/components/controls/ToggleRow';
import { Notice } from '@/components/feedback/Notice';
import { FormField } from '@/components/forms/FormField';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { templateSchema } from '@/domain/sos/sosMessage';
import { useSettings, useSettingsChanges } from '@/hooks/account/useSettings';
import { useSosPreview } from '@/hooks/useSos';
import { FormPage } from '@/screens/forms/FormPage';
import { ContactsCard } from '@/screens/sos/ContactsCard';
import { showToast } from '@/stores/toast';

const formSchema = z.object({ sosTemplate: templateSchema });

export function SosSetupScreen(): ReactElement {
  const { saveProfile, saveThresholds } = useSettingsChanges();
  const sosTemplate = useSettings(({ preferences }) => preferences.sosTemplate);
  const thresholds = useSettings((settings) => settings.thresholds);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { sosTemplate } });
  const preview = useSosPreview(useWatch({ control: form.control, name: 'sosTemplate' }));

  function setTriggersSos(triggersSos: boolean): void {
    void saveThresholds(thresholds.map((threshold) => ({ ...threshold, triggersSos })));
    showToast('Saved');
  }

  return (
    <FormPage title="SOS Setup" form={form} onSave={saveProfile} savedText="Message saved">
      <ContactsCard />
      <Card label="Text message" icon="chatbubble">
        <FormField
          multiline
          control={form.control}
          name="sosTemplate"
          label="Message"
          hint="{time} becomes the time of the SOS, and {value} your reading."
        />
        <AppText variant="strong">Preview</AppText>
        <Notice icon="chatbubble-ellipses" text={preview} />
        <AppText variant="caption" tone="supporting">
          The text opens ready to go, and you press Send. Carers are alerted even if you cannot.
        </AppText>
      </Card>
      <Card>
        <ToggleRow
          title="SOS for out-of-range readings"
          detail="A reading outside your limits starts the countdown."
          value={thresholds.some((threshold) => threshold.triggersSos)}
          onChange={setTriggersSos}
        />
      </Card>
    </FormPage>
  );
}
