import { delay } from 'es-toolkit/promise/delay';

const POLL_MS = 100;
const MAX_POLLS = 450;

/** Asks until `find` gives something. It is patient enough for the server's 30 s wait on an SOS. */
export async function eventually<Found>(
  what: string,
  find: () => Promise<Found | undefined | false>,
): Promise<Found> {
  for (let poll = 0; poll < MAX_POLLS; poll += 1) {
    const found = await find();
    if (found !== undefined && found !== false) return found;
    await delay(POLL_MS);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}
