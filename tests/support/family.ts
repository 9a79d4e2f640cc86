import type { SimulatedPhone } from '@/dev/phone/simulatedPhone';
import { paths } from '@/domain/paths';
import { SECOND_MS } from '@/domain/time/durations';
import type { UserPhone } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';
import { eventually } from '@/tests/support/server/eventually';
import { anAlert, NOON } from '@/tests/support/server/records';

export const ANN = { name: 'Ann', phone: '+442079460123' };
export const BOB = { name: 'Bob', phone: '+12025550142' };

/** Presses SOS and lets the countdown reach zero. */
export async function callForHelp(phone: SimulatedPhone): Promise<void> {
  phone.account().sos.startManually();
  await phone.clock.advance(10 * SECOND_MS);
}

/** As the phone holds them, oldest first. */
export function sosEventsOn(phone: SimulatedPhone) {
  const { items } = phone.account().sos.events.getState();
  return Object.values(items).sort((a, b) => a.createdAt - b.createdAt);
}

export function unreadOn(phone: SimulatedPhone) {
  return phone.account().inbox.state.getState().unread;
}

/** The first notification with such a body, once the phone has shown one. */
export function notificationOn(phone: SimulatedPhone, body: RegExp) {
  return eventually(`a notification like ${body}`, async () =>
    phone.notifier.history.find((notification) => body.test(notification.body)),
  );
}

/** Every key and value in the phone's storage. */
export function textOnDisk(phone: SimulatedPhone): string {
  return [...phone.disk].flat().join('\n');
}

/** Stores the carer's Alerts for these high heart rates, oldest first, as the server would. */
export function giveAlerts(carer: UserPhone, wearer: UserPhone, bpms: number[]): Promise<void> {
  const documents = bpms.map((value, index) => {
    const alert = anAlert(wearer.user.id, { value, takenAt: NOON + index });
    return [`${paths.alerts(carer.user.id)}/${alert.id}`, { ...alert, userId: carer.user.id }];
  });
  return admin.write(Object.fromEntries(documents));
}
