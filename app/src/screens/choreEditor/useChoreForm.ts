import { useState } from 'react';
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
import { useSaveChoreTypeMutation } from '@/hooks/useChoreTypeMutations';
import { useEditForm, type EditForm } from '@/hooks/useEditForm';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { generateId } from '@/lib/ids';
import { createIntegerSchema } from '@/lib/integerSchema';

/** The fields as they are typed. */
export interface ChoreFormValues {
  name: string;
  unitValue: string;
  intervalDays: string;
  note: string;
  icon: ChoreIcon;
  active: boolean;
}

export type ChoreForm = EditForm<ChoreFormValues, ChoreTypeRequest>;

const emptyValues: ChoreFormValues = {
  name: '',
  unitValue: '',
  intervalDays: '',
  note: '',
  icon: 'sparkles',
  active: true,
};

const intervalRange = { min: 1, max: saveChoreTypeBodyIntervalDaysMax };

function useChoreSchema(): z.ZodType<ChoreTypeRequest, ChoreFormValues> {
  const { t } = useTranslation('chores');
  const unitValue = useAmountSchema({ max: saveChoreTypeBodyUnitValueMax });
  const { createLineSchema, createMultilineSchema } = useFieldSchemas();
  const interval = createIntegerSchema(intervalRange, t('editor.intervalInvalid', intervalRange));

  return z.object({
    name: createLineSchema(saveChoreTypeBodyNameMax, t('editor.nameRequired')),
    unitValue,
    intervalDays: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(interval.nullable()),
    note: createMultilineSchema(saveChoreTypeBodyNoteMax),
    icon: z.enum(ChoreIcon),
    active: z.boolean(),
  });
}

/** Returns the form that saves `choreType`, or an empty one that adds a chore type. */
export function useChoreForm(choreType: ChoreType | undefined): ChoreForm {
  const { t } = useTranslation(['chores', 'common']);
  const { formatAmountInput } = useAmountFormat();
  const saveMutation = useSaveChoreTypeMutation();
  // One id for every attempt, so that a retry after a lost response adds one chore.
  const [id] = useState(() => choreType?.id ?? generateId());

  return useEditForm({
    schema: useChoreSchema(),
    defaultValues: emptyValues,
    values: choreType && {
      name: choreType.name,
      unitValue: formatAmountInput(choreType.unitValue),
      intervalDays: String(choreType.intervalDays ?? ''),
      note: choreType.note,
      icon: choreType.icon,
      active: choreType.active,
    },
    getSuccessMessage: ({ name }) =>
      choreType ? t('common:saved') : t('editor.created', { name }),
    onSubmit: (data) => saveMutation.mutateAsync({ id, data }),
  });
}
