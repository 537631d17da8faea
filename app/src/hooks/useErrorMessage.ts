import { useCallback } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequestError, type RequestErrorCode } from '@/api/RequestError';

/** Returns a function that gives the user's text for any error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback((error) => t(error instanceof RequestError ? error.code : 'unknown'), [t]);
}

/**
 * Returns a handler that shows a failed request in `form`: beside the field that `fieldsByCode`
 * or the server names, and otherwise as `errors.root`.
 */
export function useFormErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  fieldsByCode: Partial<Record<RequestErrorCode, Path<Values>>> = {},
): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();

  function findField({ code, field }: RequestError): Path<Values> | undefined {
    const isFormField = field !== undefined && get(form.getValues(), field) !== undefined;
    return fieldsByCode[code] ?? (isFormField ? (field as Path<Values>) : undefined);
  }

  return (error) => {
    const field = error instanceof RequestError ? findField(error) : undefined;
    form.setError(field ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: !!field });
  };
}
