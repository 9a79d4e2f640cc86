import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { parseJson } from '@/domain/parseJson';
import { SECOND_MS } from '@/domain/time/durations';
import { createSerial } from '@/services/async/serial';
import type { Unsubscribe } from '@/services/async/signal';
import type { Store } from '@/services/async/store';
import type { Services } from '@/services/ports/services';

const PHONE_FORMAT = 1;
const SET_ASIDE = 'setAside/';
const REWRITE_MS = 10 * SECOND_MS;

const envelopeSchema = z.object({ format: z.literal(PHONE_FORMAT), value: z.unknown() });

export interface Stored<Value> extends Store<Value> {
  /** Takes effect at once, so a full disk stops no alert. Resolves after the write was tried. */
  set(value: Value): Promise<void>;
}

export interface StorageHealth {
  /** Why something is held only in memory. It is tried again until it is on disk. */
  writeError: unknown;
  setAsideCount: number;
}

/** The values that one owner, an account or the phone itself, keeps in storage. */
export interface LocalStore {
  health: Store<StorageHealth>;
  /** Open a name only once. An unreadable value is set aside and starts again from `initial`. */
  open<Value>(name: string, schema: z.ZodType<Value>, initial: Value): Promise<Stored<Value>>;
  names(): Promise<string[]>;
  setAside(name: string, content: string): Promise<void>;
  countSetAside(): Promise<void>;
  /** Resolves to whether everything set so far is on disk. */
  flush(): Promise<boolean>;
  /** Nothing that is set afterwards is written. */
  close(): Promise<void>;
  remove(name: string): Promise<void>;
  /** Leaves just these values, and what was set aside. With no room, a value stays as it was. */
  keepOnly(values: Record<string, unknown>): Promise<void>;
  erase(): Promise<void>;
}

export function serialise(value: unknown): string {
  return JSON.stringify({ format: PHONE_FORMAT, value });
}

export function createLocalStore(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  owner: string,
): LocalStore {
  const prefix = `${owner}/`;
  const inTurn = createSerial();
  const unwritten = new Map<string, () => string>();
  const health = createStore<StorageHealth>(() => ({ writeError: undefined, setAsideCount: 0 }));
  let isClosed = false;
  let cancelRewrite: Unsubscribe | undefined;

  function flush(): Promise<boolean> {
    return inTurn(async () => {
      cancelRewrite?.();
      let writeError: unknown;
      for (const [name, content] of [...unwritten]) {
        try {
          await storage.setItem(prefix + name, content());
          if (unwritten.get(name) === content) unwritten.delete(name);
        } catch (error) {
          writeError = error;
        }
      }
      if (writeError !== undefined && !isClosed) cancelRewrite = clock.after(REWRITE_MS, flush);
      health.setState({ writeError });
      return writeError === undefined;
    });
  }

  async function write(name: string, content: () => string): Promise<void> {
    if (isClosed) return;
    unwritten.set(name, content);
    await flush();
  }

  async function names(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  function remove(name: string): Promise<void> {
    return storage.removeItem(prefix + name);
  }

  async function removeWhere(test: (name: string) => boolean): Promise<void> {
    for (const name of (await names()).filter(test)) await remove(name);
  }

  async function countSetAside(): Promise<void> {
    const setAsideCount = (await names()).filter((name) => name.startsWith(SET_ASIDE)).length;
    health.setState({ setAsideCount });
  }

  async function setAside(name: string, content: string): Promise<void> {
    await write(SET_ASIDE + name, () => content);
    await countSetAside();
  }

  async function read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const content = await storage.getItem(prefix + name);
    if (content === null) return undefined;
    const parsed = schema.safeParse(envelopeSchema.safeParse(parseJson(content)).data?.value);
    if (parsed.success) return parsed.data;

    await setAside(`${name}/${clock.now()}`, content);
    if (await flush()) await remove(name);
    return undefined;
  }

  return {
    health,
    names,
    setAside,
    countSetAside,
    flush,
    remove,
    async open(name, schema, initial) {
      const first = (await read(name, schema)) ?? initial;
      const store = createStore(() => first);
      return {
        ...store,
        set(value) {
          const written = write(name, () => serialise(value));
          store.setState(value, true);
          return written;
        },
      };
    },
    async close() {
      isClosed = true;
      await flush();
      unwritten.clear();
    },
    async keepOnly(values) {
      await removeWhere((name) => !(name in values) && !name.startsWith(SET_ASIDE));
      for (const [name, value] of Object.entries(values)) {
        unwritten.set(name, () => serialise(value));
      }
      await flush();
    },
    erase: () => removeWhere(() => true),
  };
}
