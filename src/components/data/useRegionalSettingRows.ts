import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';

import type { RegionalSettings } from '@/domain/settings';
import { getWeekdayName } from '@/domain/time/formatTime';

import { useCurrencyPicker } from '../sheets/useCurrencyPicker';
import { useOptionPicker } from '../sheets/useOptionPicker';
import type { RowProps } from '../ui/Row';

const WEEK_START_OPTIONS = ([1, 0] as const).map((value) => ({
  value,
  label: getWeekdayName(value),
}));

/** Returns the props of the two rows that Settings and the welcome share. */
export function useRegionalSettingRows(
  { weekStart, defaultCurrency }: RegionalSettings,
  onChange: (changes: Partial<RegionalSettings>) => void,
): Record<'weekStartRow' | 'currencyRow', RowProps> {
  const pickOption = useOptionPicker();
  const pickCurrency = useCurrencyPicker();
  return {
    weekStartRow: {
      icon: Calendar,
      title: 'Week starts on',
      value: getWeekdayName(weekStart),
      hasChevron: true,
      async onPress() {
        const selected = await pickOption({
          title: 'Week starts on',
          options: WEEK_START_OPTIONS,
          selectedValue: weekStart,
        });
        if (selected !== undefined) onChange({ weekStart: selected });
      },
    },
    currencyRow: {
      icon: Coins,
      title: 'Default currency',
      value: defaultCurrency,
      hasChevron: true,
      async onPress() {
        const selected = await pickCurrency(defaultCurrency);
        if (selected !== undefined) onChange({ defaultCurrency: selected });
      },
    },
  };
}
