import type { z } from 'zod';

interface Snapshot {
  data(): unknown;
}

/** Leaves out missing documents, and reports unreadable ones without losing the rest. */
export type ParseDocuments = <Item>(schema: z.ZodType<Item>, snapshots: Snapshot[]) => Item[];

export function createParseDocuments(reportError: (error: unknown) => void): ParseDocuments {
  return (schema, snapshots) =>
    snapshots.flatMap((snapshot) => {
      const fields = snapshot.data();
      if (fields === undefined) return [];
      const parsed = schema.safeParse(fields);
      if (parsed.success) return [parsed.data];
      reportError(parsed.error);
      return [];
    });
}
