import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoreIcon, type ChoreType, type ChoreTypeRequest } from '@/api/generated/api.schemas';
import {
  saveChoreTypeBodyIntervalDaysMax,
  saveChoreTypeBodyNameMax,
  saveChoreTypeBodyNoteMax,
  saveChoreTypeBodyUnitValueMax,
} from '@/api/generated/api.zod';
import { useAmountFormat, useAmountSchema } from '@/hooks/useAmountFormat';
import { normalizeNumberText } from '@/lib/characters';

/** The fields as they are typed. */
export interface ChoreFormValues {
  name: string;
  unitValue: string;
  intervalDays: string;
  note: string;
  icon: ChoreIcon;
  active: boolean;
}

export type ChoreForm = UseFormReturn<ChoreFormValues, unknown, ChoreTypeRequest>;

const emptyValues: ChoreFormValues = {
  name: '',
  unitValue: '',
  intervalDays: '',
  note: '',
  icon: 'sparkles',
  active: true,
};

/** Counts as the API's length limits do: Unicode code points, after trimming. */
export function countCodePoints(text: string): number {
  return [...text.trim()].length;
}

function isValidInterval(text: string): boolean {
  return (
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= saveChoreTypeBodyIntervalDaysMax
  );
}

function useChoreSchema(): z.ZodType<ChoreTypeRequest, ChoreFormValues> {
  const { t } = useTranslation('chores');
  const unitValue = useAmountSchema({ max: saveChoreTypeBodyUnitValueMax });

  function createTextSchema(max: number): z.ZodString {
    return z
      .string()
      .trim()
      .max(max, {
        error: ({ input }) => t('editor.tooLong', { max, length: countCodePoints(String(input)) }),
      });
  }

  return z.object({
    name: createTextSchema(saveChoreTypeBodyNameMax).min(1, t('editor.nameRequired')),
    unitValue,
    intervalDays: z
      .string()
      .transform(normalizeNumberText)
      .refine(
        (text) => text === '' || isValidInterval(text),
        t('editor.intervalInvalid', { max: saveChoreTypeBodyIntervalDaysMax }),
      )
      .transform((text) => (text === '' ? null : Number(text))),
    note: createTextSchema(saveChoreTypeBodyNoteMax),
    icon: z.enum(ChoreIcon),
    active: z.boolean(),
  });
}

/**
 * Returns the form for `choreType`, or an empty one. A partner's edit that arrives meanwhile fills
 * the fields that this user has not touched, so that saving does not undo it.
 */
export function useChoreForm(choreType: ChoreType | undefined): ChoreForm {
  const { formatAmountInput } = useAmountFormat();
  return useForm({
    resolver: zodResolver(useChoreSchema()),
    defaultValues: emptyValues,
    values: choreType && {
      name: choreType.name,
      unitValue: formatAmountInput(choreType.unitValue),
      intervalDays: String(choreType.intervalDays ?? ''),
      note: choreType.note,
      icon: choreType.icon,
      active: choreType.active,
    },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}
