import { useMemo } from 'react';
import { useStore } from 'zustand';

import { FAILURE_MESSAGES, type FailureReason } from '@/domain/failure';
import { paths } from '@/domain/paths';
import {
  asSeenOn,
  type SosEvent,
  sosEventSchema,
  type SosReceipt,
  sosReceiptSchema,
  unresolvedSos,
} from '@/domain/sos/sosEvent';
import { sosMessage } from '@/domain/sos/sosMessage';
import { useUnits } from '@/hooks/account/useSettings';
import { useLatestReading } from '@/hooks/readings/useWearer';
import { useClock } from '@/hooks/useClock';
import { type Live, useFeed } from '@/hooks/useFeed';
import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';
import type { Sos } from '@/services/sos/sos';
import { showToast } from '@/stores/toast';

// Enough to see past a few cancelled countdowns to the last SOS that was raised.
const FOLLOWED_EVENTS_WATCHED = 10;

export function useSos(): Pick<Sos, 'startManually' | 'cancel' | 'sayOk' | 'show' | 'hide'> {
  return useAccount().sos;
}

/** The wearer's own event that should cover the screen. */
export function useShownSos(): SosEvent | undefined {
  const { sos, phoneId } = useAccount();
  const id = useStore(sos.shownId);
  const event = useStore(sos.events, ({ items }) => (id === undefined ? undefined : items[id]));
  return event && asSeenOn(phoneId, event);
}

export function useUnresolvedSosId(): string | undefined {
  const items = useStore(useAccount().sos.events, (events) => events.items);
  return useClock((now) => unresolvedSos(Object.values(items), now)?.id);
}

export function useFollowedUnresolvedSosId(wearerId: string): string | undefined {
  const { feeds } = useServices().backend;
  const { items = [] } = useFeed(
    useMemo(() => feeds.sosEvents(wearerId, FOLLOWED_EVENTS_WATCHED), [feeds, wearerId]),
  );
  return useClock((now) => unresolvedSos(items, now)?.id);
}

/** The text as it would go out now. */
export function useSosPreview(sosTemplate: string): string {
  const { zone } = useServices().clock;
  const units = useUnits();
  const heartRate = useLatestReading(useAccount().userId, 'hr');
  return useClock((now) =>
    sosMessage(
      { sosTemplate, units },
      { event: { createdAt: now, utcOffsetMin: zone(now) }, heartRate, now },
    ),
  );
}

export function useSosReceipt(wearerId: string, eventId: string): Live<SosReceipt> {
  const { feeds } = useServices().backend;
  const path = paths.sosReceipts(wearerId);
  return useFeed(
    useMemo(() => feeds.document(sosReceiptSchema, path, eventId), [feeds, path, eventId]),
  );
}

export function useFollowedSosEvent(wearerId: string, eventId: string): Live<SosEvent> {
  const { feeds } = useServices().backend;
  const path = paths.sosEvents(wearerId);
  return useFeed(
    useMemo(() => feeds.document(sosEventSchema, path, eventId), [feeds, path, eventId]),
  );
}

/** Neither shows as busy, because the composer may never return. */
export function useReachContact(event: SosEvent): Record<'call' | 'text', (phone: string) => void> {
  const { linking } = useServices();
  const { sos } = useAccount();
  const explain = (reason: FailureReason): void => showToast(FAILURE_MESSAGES[reason], 'high');
  return {
    call: (phone) => void linking.call(phone).catch(() => explain('cannotCall')),
    text: (phone) => void sos.text.compose(event, [phone]).catch(() => explain('cannotText')),
  };
}
