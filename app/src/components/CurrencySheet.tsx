import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n';
import { currencyCodes, getCurrencyName } from '@/lib/currencies';

import { SearchableOptionList } from './OptionList';
import { Sheet } from './Sheet';

interface CurrencyListProps {
  value: string;
  onSelect: (currency: string) => void;
}

const commonCurrencies = ['USD', 'EUR', 'JPY', 'GBP', 'CAD', 'AUD'];

/** A component of its own, so that the names are formatted only once the sheet opens. */
function CurrencyList({ value, onSelect }: CurrencyListProps): ReactNode {
  const { languageTag } = useLocale();
  const options = [...new Set([value, ...commonCurrencies, ...currencyCodes])].map((currency) => ({
    value: currency,
    label: getCurrencyName(currency, languageTag),
    description: currency,
  }));
  return <SearchableOptionList options={options} value={value} onSelect={onSelect} />;
}

/** Picks a currency, with the current and the common ones first. A pick closes the sheet. */
export function CurrencySheet({
  visible,
  value,
  onSelect,
  onClose,
}: CurrencyListProps & { visible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Sheet visible={visible} scrollable={false} title={t('currency.title')} onClose={onClose}>
      <CurrencyList
        value={value}
        onSelect={(currency) => {
          onClose();
          onSelect(currency);
        }}
      />
    </Sheet>
  );
}
