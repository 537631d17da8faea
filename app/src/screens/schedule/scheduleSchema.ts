import { z } from 'zod';

import type { GetSchedulePreviewParams } from '@/api/generated/api.schemas';
import {
  updateSettingsBodyPeriodDaysMax,
  updateSettingsBodyPeriodDaysMin,
} from '@/api/generated/api.zod';
import { createIntegerSchema } from '@/lib/integerSchema';

export const periodDaysRange = {
  min: updateSettingsBodyPeriodDaysMin,
  max: updateSettingsBodyPeriodDaysMax,
};

export type Schedule = GetSchedulePreviewParams;

export interface ScheduleValues {
  periodType: Schedule['periodType'];
  periodStartDay: number;
  periodDays: string;
}

/** Validates and returns only the field that the chosen period type uses. */
export function createScheduleSchema(
  invalidDaysMessage: string,
): z.ZodType<Schedule, ScheduleValues> {
  const periodDays = createIntegerSchema(periodDaysRange, invalidDaysMessage);
  const schedule = z.discriminatedUnion('periodType', [
    z.object({ periodType: z.literal('monthly'), periodStartDay: z.number() }),
    z.object({ periodType: z.literal('days'), periodDays }),
  ]);

  // The form holds the fields of both types, so that switching between them loses nothing.
  return z
    .custom<ScheduleValues>()
    .transform((values): z.input<typeof schedule> => values)
    .pipe(schedule);
}
