import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Household } from '@/api/generated/api.schemas';
import { useLocale } from '@/i18n';
import { getTimeZoneCity } from '@/lib/timeZones';

type Schedule = Partial<Pick<Household, 'periodType' | 'periodStartDay' | 'periodDays'>>;

export interface SettingFormatters {
  /** "Monthly, from the 25th" or "Every 14 days". */
  formatSchedule: (schedule: Schedule) => string;
  /** The city of an IANA zone name, translated where the catalogue has it. */
  formatTimeZone: (timeZone: string) => string;
}

/** For ordinals, which Hermes's `Intl` cannot form. */
const dateLocales = { en: enUS, ja };

/** Returns the functions that word a household's settings, for Settings and Activity alike. */
export function useSettingFormat(): SettingFormatters {
  const { t } = useTranslation('settings');
  const { language } = useLocale();

  return useMemo(
    () => ({
      formatSchedule: ({ periodType, periodStartDay = 1, periodDays }) =>
        periodType === 'days'
          ? t('schedule.daysSummary', { days: periodDays })
          : t('schedule.monthlySummary', {
              day: dateLocales[language].localize.ordinalNumber(periodStartDay, { unit: 'date' }),
            }),
      formatTimeZone: (timeZone) => {
        const city = getTimeZoneCity(timeZone);
        return t(`timeZone.cities.${city}`, { defaultValue: city });
      },
    }),
    [t, language],
  );
}
