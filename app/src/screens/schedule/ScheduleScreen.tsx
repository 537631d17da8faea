import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PeriodType } from '@/api/generated/api.schemas';
import { FormField } from '@/components/FormField';
import { FormSubmit } from '@/components/FormSubmit';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useHousehold, useSaveSettings } from '@/hooks/useAccount';
import { useEditForm } from '@/hooks/useEditForm';

import { SchedulePreviewCard } from './SchedulePreviewCard';
import { createScheduleSchema, periodDaysRange } from './scheduleSchema';
import { StartDayGrid } from './StartDayGrid';

/** Sets the period type, with a preview of the dates that it gives. */
export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { periodType, periodStartDay, periodDays } = useHousehold();
  const saveMutation = useSaveSettings();
  const schema = createScheduleSchema(t('schedule.lengthInvalid', periodDaysRange));
  const { control, submit, discardSheet } = useEditForm({
    schema,
    values: { periodType, periodStartDay, periodDays: String(periodDays) },
    onSubmit: (data) => saveMutation.mutateAsync({ data }),
  });
  const { field: typeField } = useController({ control, name: 'periodType' });
  const { field: startDayField } = useController({ control, name: 'periodStartDay' });
  const { data: schedule } = schema.safeParse(useWatch({ control }));

  return (
    <Screen>
      <ScreenHeader label={t('schedule.label')} title={t('schedule.title')} />
      <SegmentedControl
        label={t('schedule.label')}
        options={Object.values(PeriodType).map((value) => ({
          value,
          label: t(`schedule.${value}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      {typeField.value === 'monthly' ? (
        <Section label={t('schedule.startDay')}>
          <StartDayGrid
            label={t('schedule.startDay')}
            value={startDayField.value}
            onChange={startDayField.onChange}
          />
        </Section>
      ) : (
        <FormField
          control={control}
          name="periodDays"
          label={t('schedule.length')}
          hint={t('schedule.lengthHint', periodDaysRange)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
        />
      )}
      {schedule && <SchedulePreviewCard schedule={schedule} />}
      <FormSubmit control={control} label={t('common:save')} onPress={submit} />
      {discardSheet}
    </Screen>
  );
}
