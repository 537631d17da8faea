import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/CurrencySheet';
import { Row } from '@/components/Row';
import { useHousehold } from '@/hooks/useAccount';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { formatAmount, getCurrencyDigits } from '@/lib/amounts';

import { ConfirmSettingSheet } from './ConfirmSettingSheet';

/** The stored integer that the confirmation shows in both currencies. */
const exampleAmount = 150;

/** Changes the household's currency, which is possible until the first settlement. */
export function CurrencyRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { currency, currencyLocked } = useHousehold();
  const { format } = useAmountFormat();
  const [openSheet, setOpenSheet] = useState<'picker' | 'confirmation'>();
  const [pickedCurrency, setPickedCurrency] = useState(currency);
  const settings = { currency: pickedCurrency, currencyDigits: getCurrencyDigits(pickedCurrency) };

  if (currencyLocked) {
    return <Row label={t('currency.label')} value={currency} description={t('currency.locked')} />;
  }
  return (
    <>
      <Row label={t('currency.label')} value={currency} onPress={() => setOpenSheet('picker')} />
      <CurrencySheet
        visible={openSheet === 'picker'}
        value={currency}
        onClose={() => setOpenSheet(undefined)}
        onSelect={(selectedCurrency) => {
          setPickedCurrency(selectedCurrency);
          if (selectedCurrency !== currency) setOpenSheet('confirmation');
        }}
      />
      <ConfirmSettingSheet
        visible={openSheet === 'confirmation'}
        settings={settings}
        title={t('currency.confirmTitle', { currency: pickedCurrency })}
        message={t('currency.confirmMessage', {
          before: formatAmount(exampleAmount, format),
          after: formatAmount(exampleAmount, { ...format, ...settings }),
        })}
        confirmLabel={t('currency.confirm')}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}
