import { createStore } from 'zustand/vanilla';

import type { Store } from '@/services/async/store';

const ENTRIES_KEPT = 50;

export interface LogEntry {
  id: number;
  at: number;
  title: string;
  text: string;
}

/** What a phone would have shown outside the app. */
export interface Log {
  /** Newest first. */
  entries: Store<LogEntry[]>;
  add(title: string, text: string): void;
}

export function createLog(): Log {
  const entries = createStore<LogEntry[]>(() => []);
  let count = 0;
  return {
    entries,
    add(title, text) {
      count += 1;
      const entry = { id: count, at: Date.now(), title, text };
      entries.setState((earlier) => [entry, ...earlier].slice(0, ENTRIES_KEPT), true);
    },
  };
}
