import { z } from 'zod';

export const CODE_DIGITS = 8;
export const CODE_LIFETIME_MIN = 10;
export const MAX_CODES_PER_DAY = 10;
export const MIN_PASSWORD_LENGTH = 8;

const SIGN_IN_LINK = 'wristward://sign-in?';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address, like name@example.com.'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(128, 'Use at most 128 characters.');

export const codeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the email.`);

const emailedCodeSchema = z.object({ email: emailSchema, code: codeSchema });
export type EmailedCode = z.infer<typeof emailedCodeSchema>;

export function signInLink(emailed: EmailedCode): string {
  return SIGN_IN_LINK + new URLSearchParams(emailed).toString();
}

export function parseSignInLink(url: string): EmailedCode | undefined {
  if (!url.startsWith(SIGN_IN_LINK)) return undefined;
  const query = new URLSearchParams(url.slice(SIGN_IN_LINK.length));
  return emailedCodeSchema.safeParse({ email: query.get('email'), code: query.get('code') }).data;
}
