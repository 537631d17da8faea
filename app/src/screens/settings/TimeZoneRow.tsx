import { useCalendars } from 'expo-localization';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';
import { useHousehold } from '@/hooks/useAccount';
import { useSettingFormat } from '@/hooks/useSettingFormat';
import { listTimeZones } from '@/lib/timeZones';

import { ConfirmSettingSheet } from './ConfirmSettingSheet';

/** Changes the zone in which the household's days and periods end. */
export function TimeZoneRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatTimeZone } = useSettingFormat();
  const { timeZone } = useHousehold();
  const deviceTimeZone = useCalendars()[0].timeZone ?? timeZone;
  const [openSheet, setOpenSheet] = useState<'picker' | 'confirmation'>();
  const [pickedTimeZone, setPickedTimeZone] = useState(timeZone);

  const options = useMemo(
    () =>
      listTimeZones([timeZone, deviceTimeZone]).map(({ name, description, keywords }) => ({
        value: name,
        label: formatTimeZone(name),
        description:
          name === deviceTimeZone ? `${description} · ${t('timeZone.device')}` : description,
        keywords,
      })),
    [timeZone, deviceTimeZone, formatTimeZone, t],
  );

  return (
    <>
      <Row
        label={t('timeZone.label')}
        value={formatTimeZone(timeZone)}
        onPress={() => setOpenSheet('picker')}
      />
      <OptionSheet
        visible={openSheet === 'picker'}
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
        title={t('timeZone.confirmTitle', { city: formatTimeZone(pickedTimeZone) })}
        message={t('timeZone.confirmMessage')}
        confirmLabel={t('timeZone.confirm')}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}
