import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { isCurrencyCode } from '@/domain/money/currencies';

import type { Localization } from '../types';

export const localization: Localization = {
  getPreferences() {
    const [{ languageTag, currencyCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      locale: languageTag,
      uses24HourClock: uses24hourClock ?? true,
      weekStart: firstWeekday === Weekday.SUNDAY ? 0 : 1,
      defaultCurrency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'EUR',
    };
  },
};
