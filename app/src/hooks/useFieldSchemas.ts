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
  /** Builds the schema of a required, trimmed line of at most `maxLength` code points. */
  createLineSchema: (maxLength: number, requiredMessage: string) => TextSchema;
}

/** Returns the rules of the fields that several forms share, with the API's limits. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation('auth');

  function createLineSchema(maxLength: number, requiredMessage: string): TextSchema {
    return z
      .string()
      .trim()
      .min(1, requiredMessage)
      .max(maxLength, t('validation.tooLong', { max: maxLength }))
      .regex(/^\P{Cc}*$/u, t('validation.controlCharacter'));
  }

  return {
    email: z
      .string()
      // A Japanese keyboard types full-width letters and ＠.
      .normalize('NFKC')
      .trim()
      .min(1, t('validation.emailRequired'))
      .max(signUpBodyEmailMax, t('validation.tooLong', { max: signUpBodyEmailMax }))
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
    createLineSchema,
  };
}
