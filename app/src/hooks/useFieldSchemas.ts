import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  signUpBodyDisplayNameMax,
  signUpBodyEmailMax,
  signUpBodyPasswordMax,
  signUpBodyPasswordMin,
} from '@/api/generated/api.zod';

type TextSchema = z.ZodType<string, string>;

interface FieldSchemas {
  email: TextSchema;
  password: TextSchema;
  newPassword: TextSchema;
  displayName: TextSchema;
  /** Builds the schema of optional, trimmed text of at most `maxLength` code points. */
  createMultilineSchema: (maxLength: number) => TextSchema;
  /** Builds the schema of a required, trimmed line of at most `maxLength` code points. */
  createLineSchema: (maxLength: number, requiredMessage: string) => TextSchema;
}

/** Counts as the API's length limits do: Unicode code points, after trimming. */
export function countCodePoints(text: string): number {
  return [...text.trim()].length;
}

/** Returns the rules of the fields that several forms share, with the API's limits. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation(['auth', 'forms']);

  function createTextSchema(max: number): z.ZodString {
    return z
      .string()
      .trim()
      .max(max, {
        error: ({ input }) => t('forms:tooLong', { max, length: countCodePoints(String(input)) }),
      });
  }

  function createMultilineSchema(maxLength: number): TextSchema {
    return createTextSchema(maxLength).regex(/^[\P{Cc}\t\r\n]*$/u, t('forms:controlCharacter'));
  }

  function createLineSchema(maxLength: number, requiredMessage: string): TextSchema {
    return createTextSchema(maxLength)
      .min(1, requiredMessage)
      .regex(/^\P{Cc}*$/u, t('forms:controlCharacter'));
  }

  return {
    email: createTextSchema(signUpBodyEmailMax)
      // A Japanese keyboard types full-width letters and ＠.
      .normalize('NFKC')
      .min(1, t('validation.emailRequired'))
      .pipe(z.email(t('validation.emailInvalid'))),
    password: z.string().min(1, t('validation.passwordRequired')),
    newPassword: z
      .string()
      .min(signUpBodyPasswordMin, t('validation.passwordTooShort', { min: signUpBodyPasswordMin }))
      .refine(
        // bcrypt's limit is in bytes.
        (password) => new TextEncoder().encode(password).length <= signUpBodyPasswordMax,
        t('validation.passwordTooLong', { max: signUpBodyPasswordMax }),
      ),
    displayName: createLineSchema(signUpBodyDisplayNameMax, t('validation.nameRequired')),
    createMultilineSchema,
    createLineSchema,
  };
}
