import { createSignal } from '@/services/async/signal';
import type { Storage } from '@/services/ports/phone';

export interface MemoryStorage extends Storage {
  /** Hand these to a new storage to restart the app. */
  contents: Map<string, string>;
  setFull(isFull: boolean): void;
  /** Lets `count` more writes land. Resolves at the next, which like all later ones never settles. */
  dieAfterWrites(count: number): Promise<void>;
}

export function createMemoryStorage(contents = new Map<string, string>()): MemoryStorage {
  const died = createSignal();
  let isFull = false;
  let writesLeft = Infinity;

  async function write(change: () => void): Promise<void> {
    if (writesLeft === 0) {
      died.emit();
      return new Promise(() => undefined);
    }
    writesLeft -= 1;
    change();
  }

  return {
    contents,
    getItem: async (key) => contents.get(key) ?? null,
    getAllKeys: async () => [...contents.keys()],
    setItem: (key, value) =>
      write(() => {
        if (isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        contents.set(key, value);
      }),
    removeItem: (key) => write(() => contents.delete(key)),
    setFull(next) {
      isFull = next;
    },
    dieAfterWrites(count) {
      writesLeft = count;
      return new Promise((resolve) => died.on(resolve));
    },
  };
}
