import { createSignal, type Unsubscribe } from '@/services/async/signal';
import type { Foreground, SmsComposer } from '@/services/ports/phone';

/** `neverReturns` is an Android user who does not come back from the composer. */
export type SmsBehaviour = 'opens' | 'unavailable' | 'throws' | 'neverReturns';

export interface Draft {
  phones: string[];
  message: string;
}

export interface FakeSmsComposer extends SmsComposer {
  /** The drafts that reached the screen. */
  opened: Draft[];
  onOpen(listener: (draft: Draft) => void): Unsubscribe;
  setBehaviour(behaviour: SmsBehaviour): void;
}

export function createFakeSmsComposer(foreground: Foreground): FakeSmsComposer {
  const opened: Draft[] = [];
  const opens = createSignal<Draft>();
  let behaviour: SmsBehaviour = 'opens';

  return {
    opened,
    onOpen: opens.on,
    isAvailable: async () => behaviour !== 'unavailable',
    async open(phones, message) {
      if (!foreground.isInFront()) throw new Error('The composer needs a screen in front.');
      if (behaviour === 'unavailable') throw new Error('SMS service is not available.');
      if (behaviour === 'throws') throw new Error('No messaging application is available.');
      opened.push({ phones, message });
      opens.emit({ phones, message });
      if (behaviour === 'neverReturns') await new Promise(() => undefined);
    },
    setBehaviour(next) {
      behaviour = next;
    },
  };
}
