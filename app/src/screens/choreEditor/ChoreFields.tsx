import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { saveChoreTypeBodyNoteMax } from '@/api/generated/api.zod';
import { AmountFormField } from '@/components/AmountFormField';
import { Columns } from '@/components/Columns';
import { FormField } from '@/components/FormField';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { countCodePoints } from '@/hooks/useFieldSchemas';

import { IconPicker } from './IconPicker';
import type { ChoreForm } from './useChoreForm';

/** The inputs have no `maxLength`: it counts UTF-16 units, and would cut pasted text silently. */
export function ChoreFields({ form }: { form: ChoreForm }): ReactNode {
  const { t } = useTranslation('chores');
  const { control } = form;
  const noteLength = countCodePoints(useWatch({ control, name: 'note' }));

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('editor.name')}
        onNext={() => form.setFocus('unitValue')}
      />
      <Columns>
        <AmountFormField control={control} name="unitValue" label={t('editor.value')} />
        <FormField
          control={control}
          name="intervalDays"
          label={t('editor.interval')}
          placeholder={t('editor.intervalPlaceholder')}
          inputMode="numeric"
          returnKeyType="done"
        />
      </Columns>
      <FormField
        control={control}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        hint={
          noteLength > 0
            ? t('editor.noteLength', { length: noteLength, max: saveChoreTypeBodyNoteMax })
            : undefined
        }
        multiline
      />
      <RowGroup>
        <Controller
          control={control}
          name="icon"
          render={({ field }) => <IconPicker value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              label={t('editor.active')}
              description={t('editor.activeDescription')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </>
  );
}
