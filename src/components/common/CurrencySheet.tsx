import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { ChoiceChips } from './ChoiceChips';
import { Sheet } from './Sheet';

const COMMON_CURRENCIES =
  'USD EUR GBP AED AUD BRL CAD CHF CNY CZK DKK HKD HUF IDR ILS INR JPY KRW MXN MYR NGN NOK NZD PHP PLN RON SAR SEK SGD THB TRY TWD UAH ZAR'.split(
    ' ',
  );

type Props = {
  currency: string;
  description?: string;
  isOpen: boolean;
  onSelect: (currency: string) => void;
  onClose: () => void;
};

export function CurrencySheet({ currency, onSelect, ...sheetProps }: Props): ReactElement {
  const currencies = new Set([getLocales()[0].currencyCode ?? currency, currency, ...COMMON_CURRENCIES]);

  function handleSelect(selectedCurrency: string): void {
    onSelect(selectedCurrency);
    sheetProps.onClose();
  }

  return (
    <Sheet title="Currency" {...sheetProps}>
      <ChoiceChips
        choices={[...currencies].map((code) => ({ value: code, label: code }))}
        selectedValues={[currency]}
        onToggle={handleSelect}
      />
    </Sheet>
  );
}
