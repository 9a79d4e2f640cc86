import { notificationOn, sosEventsOn } from '@/tests/support/family';
import type { UserPhone } from '@/tests/support/phones';

/** Counts the carer's SOS notifications once an "I'm OK" has followed, so that none is on its way. */
export async function timesTold(carer: UserPhone, wearer: UserPhone): Promise<number> {
  await notificationOn(carer, /Walter needs help/);
  for (const { id } of sosEventsOn(wearer)) await wearer.account().sos.sayOk(id);
  await notificationOn(carer, /Walter says they are OK/);
  return carer.notifier.history.filter(({ channel }) => channel === 'sos').length;
}
