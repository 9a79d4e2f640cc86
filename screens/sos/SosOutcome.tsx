import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Avatar } from '@/components/icons/Avatar';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { FooterBar } from '@/components/layout/FooterBar';
import { PushedHeader } from '@/components/layout/Header';
import { ListRow } from '@/components/layout/ListRow';
import { Page } from '@/components/layout/Page';
import { AppText } from '@/components/text/AppText';
import { formatPhone } from '@/domain/sos/sosContact';
import { isSosOver, type SosEvent } from '@/domain/sos/sosEvent';
import { describeMoment } from '@/domain/time/wallClock';
import { useSettings } from '@/hooks/account/useSettings';
import { useReachContact, useSos, useSosReceipt } from '@/hooks/useSos';
import { carersRow, textRow } from '@/screens/sos/outcomeRows';
import { Responders } from '@/screens/sos/Responders';

export function SosOutcome({ event }: { event: SosEvent }): ReactElement {
  const { hide, sayOk } = useSos();
  const contacts = useSettings((settings) => settings.contacts);
  const { items, isCutOff } = useSosReceipt(event.userId, event.id);
  const { call, text } = useReachContact(event);
  const receipt = items?.[0];
  const isOver = isSosOver(event);

  return (
    <Page
      header={
        <PushedHeader
          title="SOS"
          subtitle={describeMoment(event.createdAt, event.utcOffsetMin)}
          onBack={hide}
        />
      }
      footer={
        <FooterBar>
          {isOver ? (
            <Button label="Close" onPress={hide} />
          ) : (
            <Button
              variant="secondary"
              icon="checkmark"
              label="I’m OK"
              haptic="medium"
              onPress={() => sayOk(event.id)}
            />
          )}
        </FooterBar>
      }
    >
      <Card wash={isOver ? 'normal' : 'high'}>
        {event.okAt !== undefined && (
          <ListRow
            variant="headline"
            icon="checkmark-circle"
            tone="normal"
            title="You said you are OK"
          />
        )}
        <Responders receipt={receipt} />
        <ListRow variant={isOver ? 'plain' : 'headline'} {...carersRow(receipt, isCutOff)} />
        <ListRow variant={isOver ? 'plain' : 'headline'} {...textRow(event, contacts.length > 0)} />
      </Card>
      {contacts.map(({ id, name, phone }) => (
        <Card key={id}>
          <ListRow leading={<Avatar name={name} />} title={name} detail={formatPhone(phone)} />
          <Columns>
            <Button
              variant={isOver ? 'secondary' : 'danger'}
              icon="call"
              label="Call"
              aria-label={`Call ${name}`}
              onPress={() => call(phone)}
            />
            <Button
              variant="secondary"
              icon="chatbubble"
              label="Text"
              aria-label={`Text ${name}`}
              onPress={() => text(phone)}
            />
          </Columns>
        </Card>
      ))}
      <AppText centered tone="supporting">
        If you are in danger, call your local emergency number.
      </AppText>
    </Page>
  );
}
