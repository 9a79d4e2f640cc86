import { z } from 'zod';

import { DAY_MS } from '@/domain/time/durations';

export const COUNTDOWN_SECONDS = 10;

export const sosEventSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** Only this phone runs the countdown and opens the composer. */
  phoneId: z.string(),
  cause: z.enum(['manual', 'bracelet', 'threshold']),
  readingId: z.string().optional(),
  createdAt: z.number(),
  utcOffsetMin: z.number(),
  /** The text message's state. It stays `countdown` past zero until the app is in front. */
  state: z.enum(['countdown', 'cancelled', 'sent', 'failed']),
  deadline: z.number(),
  /** When the countdown reached zero. From then on carers are to be told. */
  raisedAt: z.number().optional(),
  /** When the wearer said "I'm OK". */
  okAt: z.number().optional(),
  /** The `ts` of each bracelet press that this event answers, so that none raises a second one. */
  pressTs: z.array(z.number()),
});
export type SosEvent = z.infer<typeof sosEventSchema>;

/** The server's word that it has told the carers of the event with this id. */
export const sosReceiptSchema = z.object({
  id: z.string(),
  toldAt: z.number(),
  carerCount: z.number(),
  /** Carers who said "I'm on it": their names by their ids. */
  responders: z.record(z.string(), z.string()),
});
export type SosReceipt = z.infer<typeof sosReceiptSchema>;

export function isCountingDown(event: SosEvent): boolean {
  return event.state === 'countdown' && event.raisedAt === undefined;
}

/** Another phone's countdown cannot be run or cancelled here, so it is an SOS with no text. */
export function asSeenOn(phoneId: string, event: SosEvent): SosEvent {
  const isLeftElsewhere = event.state === 'countdown' && event.phoneId !== phoneId;
  return isLeftElsewhere ? { ...event, state: 'failed' } : event;
}

function wasRaisedWithinDay({ state, deadline, raisedAt }: SosEvent, now: number): boolean {
  // A phone that died during the countdown never recorded reaching zero.
  const isRaised = raisedAt !== undefined || deadline <= now;
  return state !== 'cancelled' && isRaised && now - (raisedAt ?? deadline) < DAY_MS;
}

/** The last SOS raised, if that was within a day and the wearer has not said "I'm OK". */
export function unresolvedSos(events: SosEvent[], now: number): SosEvent | undefined {
  const [last] = events
    .filter((event) => wasRaisedWithinDay(event, now))
    .sort((a, b) => b.createdAt - a.createdAt);
  return last?.okAt === undefined ? last : undefined;
}

export function isSosOver({ state, okAt }: SosEvent): boolean {
  return state === 'cancelled' || okAt !== undefined;
}
