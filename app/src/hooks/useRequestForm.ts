import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { RequestErrorCode } from '@/api/RequestError';

import { useFormErrorHandler } from './useErrorMessage';

export interface RequestFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues?: NoInfer<DefaultValues<Values>>;
  /**
   * The stored values of something that the partner can edit too. Their edit fills the fields that
   * this user has not touched, so that saving does not undo it.
   */
  values?: NoInfer<Values>;
  /** The field beside which each refusal is shown. Other failures become `errors.root`. */
  fieldsByCode?: Partial<Record<RequestErrorCode, NoInfer<Path<Values>>>>;
  /** Sends the validated values. A rejection is shown in the form, which keeps what was typed. */
  onSubmit: (values: Output) => Promise<unknown>;
}

export type RequestForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  unknown,
  Output
> & {
  /** Validates and sends. A call while a request is running, as from the return key, is ignored. */
  submit: () => Promise<void>;
};

/** A react-hook-form form that is validated by `schema` and submitted as one request. */
export function useRequestForm<Values extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  values,
  fieldsByCode,
  onSubmit,
}: RequestFormOptions<Values, Output>): RequestForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const showError = useFormErrorHandler<Values>(form, fieldsByCode);
  const isSubmitting = useRef(false);

  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit((output) => {
      Keyboard.dismiss();
      return onSubmit(output).catch(showError);
    })();
    isSubmitting.current = false;
  }

  return { ...form, submit };
}
