import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { nameSchema } from '@/domain/account/user';

export const MAX_SOS_CONTACTS = 5;

export const sosContactSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  /** E.164 */
  phone: z.string(),
});
export type SosContact = z.infer<typeof sosContactSchema>;

// A guessed country could send a call for help to a stranger abroad.
const phoneSchema = z
  .string()
  .refine((typed) => typed.includes('+'), 'Start with + and the country code, like +44 or +1.')
  .transform((typed, context) => {
    const parsed = parsePhoneNumberFromString(typed);
    if (parsed?.isValid()) return String(parsed.number);
    context.addIssue('That is not a valid phone number. Check the digits.');
    return z.NEVER;
  });

export type ContactDetails = Pick<SosContact, 'name' | 'phone'>;

export function contactFormSchema(others: SosContact[]): z.ZodType<ContactDetails, ContactDetails> {
  return z.object({
    name: nameSchema,
    phone: phoneSchema.refine(
      (phone) => others.every((other) => other.phone !== phone),
      'Another contact already has this number.',
    ),
  });
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
