import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Avatar } from '@/components/icons/Avatar';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { AppText } from '@/components/text/AppText';
import { formatPhone, MAX_SOS_CONTACTS, type SosContact } from '@/domain/sos/sosContact';
import { useSettings } from '@/hooks/account/useSettings';
import { ContactDialog } from '@/screens/sos/ContactDialog';

export function ContactsCard(): ReactElement {
  const contacts = useSettings((settings) => settings.contacts);
  const [editing, setEditing] = useState<SosContact | 'new'>();

  return (
    <Card wash="accent" label="Contacts" icon="call">
      <AppText tone="supporting">
        Up to {MAX_SOS_CONTACTS} people get your SOS text. They do not need the app.
      </AppText>
      {contacts.map((contact) => (
        <ListRow
          key={contact.id}
          leading={<Avatar name={contact.name} />}
          title={contact.name}
          detail={formatPhone(contact.phone)}
          onPress={() => setEditing(contact)}
        />
      ))}
      {contacts.length < MAX_SOS_CONTACTS && (
        <Button
          variant="secondary"
          icon="add"
          label="Add a contact"
          onPress={() => setEditing('new')}
        />
      )}
      {editing && (
        <ContactDialog
          contact={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
