import type { SosEvent } from '@/domain/sos/sosEvent';
import { MINUTE_MS } from '@/domain/time/durations';
import { formatMinutes } from '@/domain/time/elapsed';
import { describeMomentWithZone } from '@/domain/time/wallClock';

const LATE_AFTER_MS = 2 * MINUTE_MS;

const CAUSES: Record<SosEvent['cause'], string> = {
  manual: 'They pressed SOS on their phone',
  bracelet: 'They pressed SOS on their bracelet',
  threshold: 'A reading outside their limits set off an SOS',
};

function startOf({ createdAt, utcOffsetMin }: SosEvent): string {
  return describeMomentWithZone(createdAt, utcOffsetMin);
}

export function sosAlertText(event: SosEvent, wearerName: string, now: number): string {
  const text = `${wearerName} needs help. ${CAUSES[event.cause]} at ${startOf(event)}.`;
  const delayMs = now - event.deadline;
  if (delayMs <= LATE_AFTER_MS) return text;
  return `${text} This SOS arrived ${formatMinutes(delayMs / MINUTE_MS)} late.`;
}

export function allClearAlertText(event: SosEvent, wearerName: string): string {
  return event.state === 'cancelled'
    ? `${wearerName} cancelled the SOS from ${startOf(event)}.`
    : `${wearerName} says they are OK after the SOS from ${startOf(event)}.`;
}
