import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import type { z } from 'zod';

export function parseIfExists<Item>(
  schema: z.ZodType<Item>,
  snapshot: DocumentSnapshot,
): Item | undefined {
  return snapshot.exists ? schema.parse(snapshot.data()) : undefined;
}

export async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter({ throttling: false });
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
