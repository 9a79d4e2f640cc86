export interface Unsent {
  count: number;
  /** The stored values, by name, that would hold just these items. */
  values: Record<string, unknown>;
}

/** Changes saved on the phone that are on their way to the server. */
export interface Queue {
  /** Tries to send everything now. It resolves whether or not that worked. */
  flush(): Promise<void>;
  unsent(): Promise<Unsent>;
}

export function combineQueues(...queues: Queue[]): Queue {
  return {
    async flush() {
      await Promise.all(queues.map((queue) => queue.flush()));
    },
    async unsent() {
      const parts = await Promise.all(queues.map((queue) => queue.unsent()));
      return {
        count: parts.reduce((sum, part) => sum + part.count, 0),
        values: Object.fromEntries(parts.flatMap((part) => Object.entries(part.values))),
      };
    },
  };
}
