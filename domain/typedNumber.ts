import { z } from 'zod';

const DECIMAL = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const SPACED_THOUSANDS = /(\d)\s(?=\d{3}(\D|$))/g;
// "10,000" is ten thousand in London and ten in Berlin.
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** A number as people type it, with a point or a comma. Blank gives undefined. */
export const typedNumberSchema = z
  .string()
  .overwrite((typed) => typed.trim().replace(SPACED_THOUSANDS, '$1'))
  .refine((typed) => typed === '' || DECIMAL.test(typed), 'Enter a number, like 92 or 92.5.')
  .refine(
    (typed) => !THOUSANDS_OR_DECIMAL.test(typed),
    'This could be thousands or a decimal. Write thousands without a comma or point.',
  )
  .transform((typed) => (typed === '' ? undefined : Number(typed.replace(',', '.'))));
