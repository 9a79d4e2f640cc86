import type { ListRowProps } from '@/components/layout/ListRow';
import { countOf } from '@/domain/numberText';
import type { SosEvent, SosReceipt } from '@/domain/sos/sosEvent';

// Each row says only what is known. Nothing tells the app that a text or an alert was seen.

export function carersRow(receipt: SosReceipt | undefined, isCutOff: boolean): ListRowProps {
  if (receipt?.carerCount === 0) {
    return {
      icon: 'people',
      tone: 'high',
      title: 'You have no carers to tell',
      detail: 'Call someone yourself.',
    };
  }
  if (receipt) {
    const detail = `An alert went out to ${countOf(receipt.carerCount, 'carer')}.`;
    return { icon: 'people', tone: 'normal', title: 'Your carers have been told', detail };
  }
  if (isCutOff) {
    const detail = 'Your carers may not know yet. The phone keeps trying.';
    return { icon: 'cloud-offline', tone: 'high', title: 'Waiting for a connection', detail };
  }
  return {
    icon: 'people',
    tone: 'low',
    title: 'Telling your carers',
    detail: 'They may not know yet.',
  };
}

export function textRow({ state }: SosEvent, hasContacts: boolean): ListRowProps {
  const icon = 'chatbubble';
  switch (state) {
    case 'countdown':
      return { icon, tone: 'low', title: 'Opening the text message' };
    case 'cancelled':
      return { icon, tone: 'quiet', title: 'You cancelled this SOS', detail: 'No text was sent.' };
    case 'sent':
      return {
        icon,
        tone: 'accent',
        title: 'Text message opened',
        detail: 'It goes only if you press Send there.',
      };
    case 'failed': {
      const detail = hasContacts ? 'Call a contact instead.' : 'You have no SOS contacts.';
      return { icon, tone: 'high', title: 'No text was sent', detail };
    }
  }
}
