import { CURRENCY_NAMES } from '@/domain/money/currencies';

import { useOptionPicker } from './useOptionPicker';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP'];

export function useCurrencyPicker() {
  const pickOption = useOptionPicker();
  return (selectedCurrency: string) => {
    const codes = new Set([selectedCurrency, ...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)]);
    return pickOption({
      title: 'Currency',
      options: [...codes].map((code) => ({
        value: code,
        label: code,
        description: CURRENCY_NAMES[code],
      })),
      selectedValue: selectedCurrency,
    });
  };
}
