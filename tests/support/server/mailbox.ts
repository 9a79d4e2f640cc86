import type { ReceivedMail } from '@/dev/mailServer';
import { MAILBOX, urlOf } from '@/tests/support/server/emulators';
import { eventually } from '@/tests/support/server/eventually';

async function ask(action: 'list' | 'refuse' | 'accept', address: string): Promise<ReceivedMail[]> {
  const response = await fetch(`${urlOf(MAILBOX)}/${action}/${encodeURIComponent(address)}`);
  return response.json();
}

/** Oldest first. */
export function mailTo(address: string): Promise<ReceivedMail[]> {
  return ask('list', address);
}

/** The newest mail with such a subject, once there is one. */
export function waitForMail(address: string, subject = /./): Promise<ReceivedMail> {
  return eventually(`mail to ${address} about ${subject}`, async () =>
    (await mailTo(address)).findLast((mail) => subject.test(mail.subject)),
  );
}

async function readFromCodeMail(address: string, pattern: RegExp): Promise<string> {
  const { text } = await waitForMail(address, /Wristward code/);
  const found = pattern.exec(text)?.[0];
  if (!found) throw new Error(`Nothing like ${pattern} in: ${text}`);
  return found;
}

export function newestCode(address: string): Promise<string> {
  return readFromCodeMail(address, /\d{8}/);
}

export function newestSignInLink(address: string): Promise<string> {
  return readFromCodeMail(address, /wristward:\/\/\S+/);
}

/** The mail server is down for this address alone, so other tests go on undisturbed. */
export async function refuseMailTo(address: string): Promise<void> {
  await ask('refuse', address);
}

export async function acceptMailTo(address: string): Promise<void> {
  await ask('accept', address);
}
