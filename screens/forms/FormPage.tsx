import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { SaveBar } from '@/components/forms/SaveBar';
import { PushedHeader } from '@/components/layout/Header';
import { Page } from '@/components/layout/Page';
import { useStackNavigation } from '@/navigation/routes';
import { DiscardChangesDialog } from '@/screens/forms/DiscardChangesDialog';
import { showToast } from '@/stores/toast';

interface FormPageProps<Typed extends FieldValues, Checked> {
  title: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  onSave: (values: Checked) => void;
  savedText: string;
  children: ReactNode;
}

/** A settings form, with a save bar that rises once something has changed. */
export function FormPage<Typed extends FieldValues, Checked>({
  title,
  form,
  onSave,
  savedText,
  children,
}: FormPageProps<Typed, Checked>): ReactElement {
  const navigation = useStackNavigation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const error = Object.keys(errors).length > 0 ? 'Not saved. Check the marked field.' : undefined;

  const save = form.handleSubmit((values) => {
    onSave(values);
    form.reset(form.getValues());
    Keyboard.dismiss();
    showToast(savedText);
  });

  return (
    <Page
      header={<PushedHeader title={title} onBack={navigation.goBack} />}
      footer={<SaveBar visible={isDirty} error={error} onSave={save} onCancel={form.reset} />}
    >
      {children}
      <DiscardChangesDialog hasChanges={isDirty} />
    </Page>
  );
}
