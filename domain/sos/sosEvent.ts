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

/** The last SOS raised, if that was within a day and the wearer has not said "I'm OK". */
export function unresolvedSos(events: SosEvent[], now: number): SosEvent | undefined {
  const [last] = events
    .filter(
      ({ state, deadline, raisedAt = deadline }) =>
        state !== 'cancelled' && deadline <= now && now - raisedAt < DAY_MS,
    )
    .sort((a, b) => b.createdAt - a.createdAt);
  return last?.okAt === undefined ? last : undefined;
}
