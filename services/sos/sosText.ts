import type { SosEvent } from '@/domain/sos/sosEvent';
import { sosMessage } from '@/domain/sos/sosMessage';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { OwnAlerts } from '@/services/alerts/ownAlerts';
import type { Readings } from '@/services/readings/readings';

export interface SosText {
  /** Everyone to text, or nobody if this phone cannot send texts. */
  recipients(): Promise<string[]>;
  /** The wearer has to press Send in the composer. On Android this may never settle. */
  compose(event: SosEvent, phones: string[]): Promise<void>;
}

export function createSosText(
  { sms, clock }: AccountScope,
  settings: Settings,
  readings: Readings,
  ownAlerts: OwnAlerts,
): SosText {
  return {
    async recipients() {
      const canText = await sms.isAvailable().catch(() => false);
      return canText ? settings.state.getState().contacts.map(({ phone }) => phone) : [];
    },
    compose(event, phones) {
      const outOfRange = ownAlerts.all().filter((alert) => alert.kind === 'outOfRange');
      const message = sosMessage(settings.state.getState().preferences, {
        event,
        trigger: outOfRange.find((alert) => alert.readingId === event.readingId),
        heartRate: readings.latest.getState().readings.hr,
        now: clock.now(),
      });
      return sms.open(phones, message);
    },
  };
}
