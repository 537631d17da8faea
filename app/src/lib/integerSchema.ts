import { z } from 'zod';

import { normalizeNumberText } from './characters';

/** Returns a schema from typed text, full-width digits included, to an integer in [`min`, `max`]. */
export function createIntegerSchema(
  { min, max }: { min: number; max: number },
  invalidMessage: string,
): z.ZodType<number, string> {
  return z
    .string()
    .overwrite(normalizeNumberText)
    .regex(/^\d+$/, invalidMessage)
    .transform(Number)
    .refine((value) => value >= min && value <= max, invalidMessage);
}
