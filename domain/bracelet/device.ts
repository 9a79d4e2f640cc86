import { z } from 'zod';

import { derivedId } from '@/domain/derivedId';

const LOW_BATTERY_PERCENT = 20;
export const MAX_DEVICE_TEXT_LENGTH = 100;

export const deviceSchema = z.object({
  id: z.string(),
  userId: z.string(),
  bleId: z.string(),
  name: z.string(),
  firmware: z.string(),
  pairedAt: z.number(),
  lastSyncAt: z.number().optional(),
  battery: z.number().optional(),
});
export type Device = z.infer<typeof deviceSchema>;

export function isBatteryLow(percent: number | undefined): boolean {
  return percent !== undefined && percent <= LOW_BATTERY_PERCENT;
}

/** A wearer has one Device for each of their phones. */
export function deviceIdOf(userId: string, phoneId: string): string {
  return derivedId('device', userId, phoneId);
}
