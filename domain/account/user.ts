import { z } from 'zod';

import { typedNumberSchema } from '@/domain/typedNumber';

const MAX_NAME_LENGTH = 60;

export const nameSchema = z
  .string()
  .overwrite((typed) => typed.replace(/\s+/g, ' ').trim())
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

const STRIDE_MESSAGE = 'Enter a stride in metres, from 0.2 to 2.';
export const strideSchema = typedNumberSchema.pipe(
  z.number(STRIDE_MESSAGE).min(0.2, STRIDE_MESSAGE).max(2, STRIDE_MESSAGE),
);

const preferencesSchema = z.object({
  units: z.enum(['km', 'miles']),
  strideM: z.number(),
  sosTemplate: z.string(),
  /** Chose "I only follow someone" in place of pairing. */
  followsOnly: z.boolean(),
  /** As a carer. SOS and gone-quiet emails cannot be turned off. */
  emailOutOfRange: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type Units = Preferences['units'];

export const userSchema = preferencesSchema.extend({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.number(),
});
export type User = z.infer<typeof userSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  units: 'km',
  strideM: 0.75,
  sosTemplate: 'I need help. Please call me or come now. Sent at {time}. Reading: {value}.',
  followsOnly: false,
  emailOutOfRange: true,
};
