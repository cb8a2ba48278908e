import fc from 'fast-check';

import { formatAmountInput } from './formatAmount';
import { parseAmount } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['19,99', 'en-GB', 1999],
    ['19.99', 'en-GB', 1999],
    ['19.99', 'de-DE', 1999],
    ['7,5', 'en-GB', 750],
    ['2,400', 'en-GB', 240_000],
    ['2.400', 'de-DE', 240_000],
    ['1.250,00', 'en-GB', 125_000],
    ['1,250.00', 'de-DE', 125_000],
    ['1\u202f250,5', 'fr-FR', 125_050],
    ["1'250.50", 'de-CH', 125_050],
    ['1,23,456', 'en-IN', 12_345_600],
    [' €12 ', 'en-GB', 1200],
    ['12 eur', 'en-GB', 1200],
    ['.5', 'en-GB', 50],
    ['12.', 'en-GB', 1200],
    ['−3.20', 'en-GB', -320],
  ])('reads %j in %s as %i cents', (text, locale, amountMinor) => {
    expect(parseAmount(text, 'EUR', locale)).toEqual({ amountMinor });
  });

  it.each([
    ['1,500', 'JPY', 1500],
    ['1.234', 'BHD', 1234],
  ])('reads %j with the ISO 4217 exponent of %s', (text, currency, amountMinor) => {
    expect(parseAmount(text, currency, 'en-GB')).toEqual({ amountMinor });
  });

  it.each([
    ['', 'EUR', 'Enter an amount'],
    ['twelve', 'EUR', 'Enter a number, like 12.50'],
    ['1.2.3', 'EUR', 'Enter a number, like 12.50'],
    ['1e5', 'EUR', 'Enter a number, like 12.50'],
    ['2.400', 'EUR', 'Use at most 2 decimals'],
    ['2.5', 'JPY', 'JPY has no decimals'],
    ['1234567890123', 'EUR', 'Use at most 12 digits before the decimals'],
  ])('rejects %j in %s with "%s"', (text, currency, error) => {
    expect(parseAmount(text, currency, 'en-GB')).toEqual({ error });
  });

  it('reads back the text of formatAmountInput', () => {
    const amountArbitrary = fc.integer({ min: -999_999_999_999, max: 999_999_999_999 });
    const currencyArbitrary = fc.constantFrom('EUR', 'JPY', 'BHD');
    const localeArbitrary = fc.constantFrom('en-GB', 'de-DE');

    fc.assert(
      fc.property(
        amountArbitrary,
        currencyArbitrary,
        localeArbitrary,
        (amountMinor, currency, locale) => {
          const text = formatAmountInput(amountMinor, currency, locale);
          expect(parseAmount(text, currency, locale)).toEqual({ amountMinor });
        },
      ),
      { seed: 1 },
    );
  });
});
