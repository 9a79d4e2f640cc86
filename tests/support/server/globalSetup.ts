import { once } from 'node:events';
import { createServer } from 'node:http';

import { MAILBOX, SMTP } from './emulators';
import { type ReceivedMail, startMailServer } from '../../../dev/mailServer';

declare global {
  var stopMailServers: (() => Promise<void>) | undefined;
}

export default async function startMailServers(): Promise<void> {
  // Without the emulators only unit tests can run, and they need no mail.
  if (!process.env.FIRESTORE_EMULATOR_HOST) return;
  // Keeps the Admin SDK from looking for Google Cloud's metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';

  const received: ReceivedMail[] = [];
  const refused = new Set<string>();
  const smtp = await startMailServer({
    port: SMTP.port,
    onMail: (mail) => received.push(mail),
    refuses: (address) => refused.has(address),
  });

  const mailbox = createServer(({ url = '' }, response) => {
    const [, action, address = ''] = url.split('/').map(decodeURIComponent);
    if (action === 'refuse') refused.add(address);
    if (action === 'accept') refused.delete(address);
    response.setHeader('Connection', 'close');
    response.end(JSON.stringify(received.filter(({ to }) => to === address)));
  });
  await once(mailbox.listen(MAILBOX), 'listening');

  globalThis.stopMailServers = async () => {
    await Promise.all([smtp.close(), once(mailbox.close(), 'close')]);
  };
}
