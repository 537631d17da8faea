import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getServerNow } from '@/api/serverClock';
import { useServices } from '@/context/ServicesContext';
import { useHousehold } from '@/hooks/useAccount';

import { Row } from '../Row';
import { useDayAndTimeFormat } from './useDayAndTimeFormat';

interface WhenFieldProps {
  /** Undefined means now. */
  value: Date | undefined;
  onChange: (value: Date) => void;
}

/** A row that opens the platform's picker, limited to the time from the first period until now. */
export function WhenField({ value, onChange }: WhenFieldProps): ReactNode {
  const { t } = useTranslation('entries');
  const { DateTimePicker } = useServices();
  const { earliestDoneAt } = useHousehold();
  const formatDayAndTime = useDayAndTimeFormat();
  // Fixed while the picker is open: a native picker resets when its bounds change.
  const [openedAt, setOpenedAt] = useState<Date>();

  return (
    <View>
      <Row
        strong
        label={t('form.when')}
        value={formatDayAndTime(value ?? getServerNow())}
        aria-expanded={openedAt !== undefined}
        onPress={() => setOpenedAt(openedAt ? undefined : getServerNow())}
      />
      {openedAt && (
        <DateTimePicker
          label={t('form.dateTime')}
          value={value ?? openedAt}
          minimumDate={new Date(earliestDoneAt)}
          maximumDate={openedAt}
          onChange={onChange}
          onClose={() => setOpenedAt(undefined)}
        />
      )}
    </View>
  );
}
