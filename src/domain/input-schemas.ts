import * as z from 'zod';
import type { DateOrder } from './expiry-candidates';
import { parseExpiryInput } from './expiry-input';
import type { Expiry } from './lots';
import { type IntegerRange, parseIntegerInput } from './number-input';

/** The content of an expiry field: its text, or `null` for "No expiry". */
export type ExpiryDraft = string | null;

/** The issue message is an `ExpiryErrorCode`. */
export function createExpiryInputSchema(dateOrder: DateOrder): z.ZodType<Expiry, ExpiryDraft> {
  return z
    .string()
    .transform((text, context) => {
      const result = parseExpiryInput(text, dateOrder);
      if (result.ok) return result.expiry;
      context.addIssue(result.errorCode);
      return z.NEVER;
    })
    .nullable();
}

export function createQuantityInputSchema(range: IntegerRange): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseIntegerInput(text, range))
    .pipe(z.number('quantityInvalid'));
}
