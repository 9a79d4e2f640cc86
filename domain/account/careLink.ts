import { z } from 'zod';

export const MAX_CARERS = 10;
export const MAX_INVITATIONS_PER_DAY = 20;

export const careLinkSchema = z.object({
  id: z.string(),
  wearerId: z.string(),
  // Names are copied here because neither person may read the other's profile.
  wearerName: z.string(),
  wearerEmail: z.string(),
  carerEmail: z.string(),
  carerId: z.string().optional(),
  carerName: z.string().optional(),
  state: z.enum(['pending', 'accepted', 'revoked']),
  createdAt: z.number(),
});
export type CareLink = z.infer<typeof careLinkSchema>;

/** A link's document id. The security rules work it out the same way. */
export function careLinkKey(wearerId: string, carerEmail: string): string {
  return `${wearerId}:${carerEmail}`;
}

export function acceptedWearerIds(links: CareLink[]): string[] {
  return links.filter((link) => link.state === 'accepted').map((link) => link.wearerId);
}
