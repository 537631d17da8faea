import { useCalendars } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';
import { useHousehold } from '@/hooks/useAccount';
import { getTimeZoneCity, listTimeZones } from '@/lib/timeZones';

import { ConfirmSettingSheet } from './ConfirmSettingSheet';

function translateCity(timeZone: string, t: TFunction<'settings'>): string {
  const city = getTimeZoneCity(timeZone);
  return t(`timeZone.cities.${city}`, { defaultValue: city });
}

/** Changes the zone in which the household's days and periods end. */
export function TimeZoneRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { timeZone } = useHousehold();
  const deviceTimeZone = useCalendars()[0].timeZone ?? timeZone;
  const [openSheet, setOpenSheet] = useState<'picker' | 'confirmation'>();
  const [pickedTimeZone, setPickedTimeZone] = useState(timeZone);

  const options = useMemo(
    () =>
      listTimeZones([timeZone, deviceTimeZone]).map(({ name, description, keywords }) => ({
        value: name,
        label: translateCity(name, t),
        description:
          name === deviceTimeZone ? `${description} · ${t('timeZone.device')}` : description,
        keywords,
      })),
    [timeZone, deviceTimeZone, t],
  );

  return (
    <>
      <Row
        label={t('timeZone.label')}
        value={translateCity(timeZone, t)}
        onPress={() => setOpenSheet('picker')}
      />
      <OptionSheet
        visible={openSheet === 'picker'}
        searchable
        title={t('timeZone.title')}
        options={options}
        value={timeZone}
        onClose={() => setOpenSheet(undefined)}
        onSelect={(selectedTimeZone) => {
          setPickedTimeZone(selectedTimeZone);
          if (selectedTimeZone !== timeZone) setOpenSheet('confirmation');
        }}
      />
      <ConfirmSettingSheet
        visible={openSheet === 'confirmation'}
        settings={{ timeZone: pickedTimeZone }}
        title={t('timeZone.confirmTitle', { city: translateCity(pickedTimeZone, t) })}
        message={t('timeZone.confirmMessage')}
        confirmLabel={t('timeZone.confirm')}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}
