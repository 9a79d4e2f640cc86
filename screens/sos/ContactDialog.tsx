import { zodResolver } from '@hookform/resolvers/zod';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { FormField } from '@/components/forms/FormField';
import { AppText } from '@/components/text/AppText';
import { contactFormSchema, type SosContact } from '@/domain/sos/sosContact';
import { useSettings, useSettingsChanges } from '@/hooks/account/useSettings';
import { showToast } from '@/stores/toast';

// Built from what was typed, because a fixed mask would cut digits off or invent a plus sign.
function phoneMask(typed = ''): (string | RegExp)[] {
  return [...formatIncompletePhoneNumber(typed)].map((character) =>
    /[+\d]/.test(character) ? /[+\d]/ : character,
  );
}

interface ContactDialogProps {
  /** Left out to add a new one. */
  contact?: SosContact;
  onClose: () => void;
}

export function ContactDialog({ contact, onClose }: ContactDialogProps): ReactElement {
  const { saveContact, removeContact } = useSettingsChanges();
  const others = useSettings((settings) => settings.contacts).filter(
    ({ id }) => id !== contact?.id,
  );
  const [question, setQuestion] = useState<{ text: string; answer: string; onYes: () => void }>();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(contactFormSchema(others)),
    defaultValues: { name: contact?.name ?? '', phone: contact?.phone ?? '' },
  });

  const save = handleSubmit((details) => {
    void saveContact(details, contact?.id);
    onClose();
    showToast('Contact saved');
  });

  function askToDelete({ id, name }: SosContact): void {
    function remove(): void {
      void removeContact(id);
      onClose();
      showToast('Contact deleted');
    }
    setQuestion({
      text: `${name} will no longer get your SOS text.`,
      answer: 'Delete',
      onYes: remove,
    });
  }

  function close(): void {
    if (question) setQuestion(undefined);
    else if (isDirty)
      setQuestion({ text: 'This contact has not been saved.', answer: 'Discard', onYes: onClose });
    else onClose();
  }

  // The question takes the form's place, because iOS cannot show one dialog beside another.
  return (
    <Dialog
      visible
      title={contact ? 'Edit contact' : 'New contact'}
      tone={question ? 'high' : 'accent'}
      onClose={close}
    >
      {question ? (
        <>
          <AppText tone="supporting">{question.text}</AppText>
          <Button
            variant="danger"
            haptic="heavy"
            label={question.answer}
            onPress={question.onYes}
          />
          <Button variant="secondary" label="Go back" onPress={close} />
        </>
      ) : (
        <>
          <FormField control={control} name="name" label="Name" autoCapitalize="words" />
          <FormField
            control={control}
            name="phone"
            label="Phone number"
            hint="With its country code, like +44 20 7946 0123."
            keyboardType="phone-pad"
            mask={phoneMask}
          />
          <Button label="Save contact" haptic="medium" onPress={save} />
          {contact && (
            <Button variant="plain" label="Delete contact" onPress={() => askToDelete(contact)} />
          )}
        </>
      )}
    </Dialog>
  );
}
