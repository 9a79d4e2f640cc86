import { createStore } from 'zustand/vanilla';

import type { Alert } from '@/domain/alerts/alert';
import { isLate } from '@/domain/alerts/outOfRange';
import type { BraceletFrame } from '@/domain/bracelet/frames';
import { believableTime } from '@/domain/bracelet/sample';
import { derivedId } from '@/domain/derivedId';
import { paths } from '@/domain/paths';
import { thresholdFor } from '@/domain/readings/threshold';
import { isRepeatedPress } from '@/domain/sos/braceletPress';
import {
  asSeenOn,
  COUNTDOWN_SECONDS,
  isCountingDown,
  type SosEvent,
  sosEventSchema,
} from '@/domain/sos/sosEvent';
import { SECOND_MS } from '@/domain/time/durations';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { OwnAlerts } from '@/services/alerts/ownAlerts';
import type { Store } from '@/services/async/store';
import { waitUntil } from '@/services/async/timers';
import { createCountdown } from '@/services/sos/countdown';
import type { SosText } from '@/services/sos/sosText';
import type { Queue } from '@/services/sync/queue';
import { type CollectionState, openSyncedCollection } from '@/services/sync/syncedCollection';

const EVENTS_KEPT_ON_PHONE = 100;
const COUNTDOWN_MS = COUNTDOWN_SECONDS * SECOND_MS;

export interface Sos extends Queue {
  events: Store<CollectionState<SosEvent>>;
  /** The event that covers the screen. */
  shownId: Store<string | undefined>;
  text: SosText;
  show(eventId: string): void;
  /** A running countdown stays: only Cancel ends it. */
  hide(): void;
  startManually(): void;
  onBraceletPress(frame: BraceletFrame): void;
  /** Catches up with the clock after the app was asleep. */
  advance(): void;
  /** Resolves once no countdown is running. */
  idle(): Promise<void>;
  cancel(): Promise<void>;
  sayOk(eventId: string): Promise<void>;
}

type Trigger = Pick<SosEvent, 'cause' | 'readingId' | 'pressTs'>;

export async function openSos(
  scope: AccountScope,
  settings: Settings,
  ownAlerts: OwnAlerts,
  text: SosText,
): Promise<Sos> {
  const { userId, phoneId, clock, backend, foreground, randomUuid } = scope;
  const events = await openSyncedCollection(scope, {
    name: 'sosEvents',
    path: paths.sosEvents(userId),
    schema: sosEventSchema,
    idOf: (event) => event.id,
    feed: backend.feeds.sosEvents(userId, EVENTS_KEPT_ON_PHONE),
  });
  const shownId = createStore(() => unfinished()?.id);
  const advance = createCountdown(scope, {
    unfinished,
    openText,
    raise: ({ id }) => void amend(id, { raisedAt: clock.now() }),
  });

  function unfinished(): SosEvent | undefined {
    return events.all().find((event) => event.state === 'countdown' && event.phoneId === phoneId);
  }

  async function amend(id: string, change: Partial<SosEvent>): Promise<void> {
    const event = events.state.getState().items[id];
    if (event) await events.put({ ...asSeenOn(phoneId, event), ...change });
  }

  async function openText(event: SosEvent): Promise<void> {
    const phones = await text.recipients();
    if (unfinished()?.id !== event.id || !foreground.isInFront()) return;
    if (phones.length === 0) return amend(event.id, { state: 'failed' });
    await amend(event.id, { state: 'sent' });
    await text.compose(event, phones).catch(() => amend(event.id, { state: 'failed' }));
  }

  function newEvent(id: string, createdAt: number, trigger: Trigger): SosEvent {
    const deadline = createdAt + COUNTDOWN_MS;
    const utcOffsetMin = clock.zone(createdAt);
    return {
      id,
      userId,
      phoneId,
      ...trigger,
      createdAt,
      utcOffsetMin,
      state: 'countdown',
      deadline,
    };
  }

  function add(event: SosEvent): void {
    // iOS wakes the app for about 10 s, too briefly to find out that a stream has died.
    if (!foreground.isInFront()) backend.streams.restartIfStalled().catch(scope.reportError);
    void events.put(event);
  }

  function start(trigger: Trigger): void {
    const earlier = unfinished();
    if (earlier && isCountingDown(earlier)) {
      void amend(earlier.id, { pressTs: [...earlier.pressTs, ...trigger.pressTs] });
    } else {
      // The earlier one's text never opened, and this one's takes its place.
      if (earlier) void amend(earlier.id, { state: 'failed' });
      add(newEvent(randomUuid(), clock.now(), trigger));
    }
    shownId.setState(unfinished()?.id);
    advance();
  }

  function recordMissed(pressedAt: number, trigger: Trigger): void {
    const event = newEvent(derivedId('sos', userId, pressedAt), pressedAt, trigger);
    add({ ...event, state: 'failed', raisedAt: clock.now() });
    ownAlerts.raiseMissedSos(event);
  }

  function onBraceletPress(frame: BraceletFrame): void {
    if (isRepeatedPress(frame, events.all(), clock.now())) return;
    const trigger: Trigger = {
      cause: 'bracelet',
      pressTs: frame.ts === undefined ? [] : [frame.ts],
    };
    const pressedAt = believableTime(frame, clock.now());
    if (!frame.stored) start(trigger);
    else if (pressedAt !== undefined) recordMissed(pressedAt, trigger);
  }

  function onOwnAlert(alert: Alert): void {
    if (alert.kind !== 'outOfRange' || isLate(alert)) return;
    const { triggersSos } = thresholdFor(
      userId,
      alert.metric,
      settings.state.getState().thresholds,
    );
    if (triggersSos) start({ cause: 'threshold', readingId: alert.readingId, pressTs: [] });
  }

  function isIdle(): boolean {
    const event = unfinished();
    return !event || !isCountingDown(event);
  }

  scope.onClose(ownAlerts.onRaised(onOwnAlert));

  return {
    events: events.state,
    flush: events.flush,
    unsent: events.unsent,
    shownId,
    text,
    advance,
    onBraceletPress,
    show: (eventId) => shownId.setState(unfinished()?.id ?? eventId),
    hide: () => shownId.setState(unfinished()?.id),
    startManually: () => start({ cause: 'manual', pressTs: [] }),
    sayOk: (eventId) => amend(eventId, { okAt: clock.now() }),
    async idle() {
      await waitUntil(clock, COUNTDOWN_MS + SECOND_MS, events.state, isIdle);
    },
    async cancel() {
      const event = unfinished();
      if (!event) return;
      const saved = amend(event.id, { state: 'cancelled' });
      shownId.setState(undefined);
      advance();
      await saved;
    },
  };
}
