import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/domain/time/durations';
import type { AccountScope } from '@/services/account/accountScope';
import { createSerial } from '@/services/async/serial';
import type { Unsubscribe } from '@/services/async/signal';
import type { Store } from '@/services/async/store';
import { pause } from '@/services/async/timers';
import {
  type Conversation,
  type Receiver,
  startConversation,
} from '@/services/bracelet/conversation';
import type { ConnectOptions, Link, RadioState } from '@/services/ports/radio';

/** A bracelet that has not connected by then is out of reach. */
export const CONNECT_LIMIT_MS = 20 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;
const SHORT_LINK_MS = 5 * SECOND_MS;
const SHORT_LINKS_BEFORE_PAUSE = 5;

export type ConnectionStatus = 'connected' | 'connecting' | 'offline';

export interface ConnectionState {
  status: ConnectionStatus;
  /** Present while connected. */
  conversation: Conversation | undefined;
  /** Unknown while unpaired, because asking would bring up iOS's permission prompt. */
  radio: RadioState | undefined;
}

/** The one owner of the link to the bracelet. A second one would knock the first off. */
export interface Connection {
  state: Store<ConnectionState>;
  /** Looks again at the pairing and the radio, and connects or disconnects to match. */
  refresh(): Promise<void>;
  /** Lets go of the bracelet until `resume`. */
  release(): Promise<void>;
  resume(): Promise<void>;
}

export function createConnection(
  { radio, clock, reportError, onClose }: AccountScope,
  pairedBleId: () => string | undefined,
  createReceiver: () => Receiver,
): Connection {
  const offline = { status: 'offline', conversation: undefined } as const;
  const state = createStore<ConnectionState>(() => ({ ...offline, radio: undefined }));
  const inTurn = createSerial();
  let attempt: { bleId: string; stopper: AbortController } | undefined;
  let openLink: Link | undefined;
  let stopWatchingRadio: Unsubscribe | undefined;
  let isReleased = false;
  let isClosed = false;

  async function tryToConnect(bleId: string, options: ConnectOptions): Promise<Link | undefined> {
    if (options.signal.aborted) return undefined;
    state.setState({ ...offline, status: options.wait === 'briefly' ? 'connecting' : 'offline' });
    return radio.connect(bleId, options).catch(() => undefined);
  }

  async function converse(link: Link, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return link.close();
    openLink = link;
    const conversation = startConversation(link, clock, createReceiver());
    state.setState({ status: 'connected', conversation });
    await link.closed;
  }

  // A brief attempt is quicker. The standing one is slow, but costs no battery while it waits.
  async function keepConnected(bleId: string, signal: AbortSignal): Promise<void> {
    let shortLinksInARow = 0;
    while (!signal.aborted) {
      const link =
        (await tryToConnect(bleId, { wait: 'briefly', signal })) ??
        (await tryToConnect(bleId, { wait: 'untilInRange', signal }));
      if (link) {
        const openedAt = clock.now();
        await converse(link, signal);
        shortLinksInARow = clock.now() - openedAt < SHORT_LINK_MS ? shortLinksInARow + 1 : 0;
      }
      // An ordinary loss gets no pause, since only a pending attempt wakes a suspended iPhone.
      const isFailing = !link || shortLinksInARow >= SHORT_LINKS_BEFORE_PAUSE;
      if (isFailing && !signal.aborted) await pause(clock, RETRY_MS);
    }
  }

  async function switchTo(bleId: string | undefined): Promise<void> {
    attempt?.stopper.abort();
    attempt = undefined;
    state.setState(offline);
    await openLink?.close();
    if (bleId === undefined) return;
    attempt = { bleId, stopper: new AbortController() };
    keepConnected(bleId, attempt.stopper.signal).catch(reportError);
  }

  async function reconcile(): Promise<void> {
    const bleId = isClosed ? undefined : pairedBleId();
    if (bleId) stopWatchingRadio ??= radio.onStateChange(refresh);
    const radioState = bleId ? await radio.state() : undefined;
    state.setState({ radio: radioState });

    const wanted = radioState === 'ready' && !isReleased ? bleId : undefined;
    if (wanted !== attempt?.bleId) await switchTo(wanted);
  }

  function refresh(): Promise<void> {
    return inTurn(reconcile).catch(reportError);
  }

  onClose(() => {
    isClosed = true;
    stopWatchingRadio?.();
    void refresh();
  });

  return {
    state,
    refresh,
    release() {
      isReleased = true;
      return refresh();
    },
    resume() {
      isReleased = false;
      return refresh();
    },
  };
}
