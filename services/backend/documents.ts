import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { getDoc, doc as restDoc } from 'firebase/firestore/lite';

import { isFailure } from '@/domain/failure';
import { withFormat } from '@/domain/serverFormat';
import { withDeadline } from '@/services/async/timers';
import type { FirebaseClients } from '@/services/backend/firebaseClients';
import {
  type BackendServices,
  createRequest,
  REQUEST_LIMIT_MS,
  throwAsFailure,
} from '@/services/backend/request';
import type { Streams } from '@/services/backend/streams';

/**
 * Small writes: alerts, SOS events and settings. They are tried even when the phone believes
 * it is offline, because iOS can miss a change of network in the background.
 */
export interface DocumentsApi {
  set(path: string, fields: object): Promise<void>;
  update(path: string, fields: object): Promise<void>;
  remove(path: string): Promise<void>;
  exists(path: string): Promise<boolean>;
}

export function createDocumentsApi(
  { auth, live, rest }: FirebaseClients,
  streams: Streams,
  services: BackendServices,
): DocumentsApi {
  const request = createRequest(services);
  const pending = new Map<string, { content: string; written: Promise<void> }>();

  // The SDK holds a write until the server answers. A retry waits on that same write,
  // or a long outage would pile up copies of it in front of the next SOS.
  function startOnce(path: string, content: string, start: () => Promise<void>): Promise<void> {
    // Keyed by user, because the SDK keeps a write queue for each user, and one for nobody.
    const key = `${auth.currentUser?.uid}:${path}`;
    const held = pending.get(key);
    if (held?.content === content) return held.written;
    const written = start()
      .catch(throwAsFailure)
      .finally(() => {
        if (pending.get(key)?.written === written) pending.delete(key);
      });
    pending.set(key, { content, written });
    return written;
  }

  async function write(
    path: string,
    fields: object | null,
    start: () => Promise<void>,
  ): Promise<void> {
    try {
      const written = startOnce(path, JSON.stringify(fields), start);
      await withDeadline(services.clock, REQUEST_LIMIT_MS, written);
    } catch (error) {
      if (isFailure(error, 'timeout')) await streams.restartIfStalled();
      throw error;
    }
  }

  return {
    set: (path, fields) => write(path, fields, () => setDoc(doc(live, path), withFormat(fields))),
    update: (path, fields) => write(path, fields, () => updateDoc(doc(live, path), fields)),
    remove: (path) => write(path, null, () => deleteDoc(doc(live, path))),
    exists: async (path) => (await request(() => getDoc(restDoc(rest, path)))).exists(),
  };
}
