import { createAmountFormatter, groupAmountInput } from './formatAmount';

describe('createAmountFormatter', () => {
  it.each([
    [125_050, 'EUR', {}, '€1,250.50'],
    [-320, 'EUR', {}, '−€3.20'],
    [320, 'EUR', { showsPlusSign: true }, '+€3.20'],
    [0, 'EUR', { showsPlusSign: true }, '€0.00'],
    [4000, 'EUR', { fraction: 'auto' }, '€40'],
    [4050, 'EUR', { fraction: 'auto' }, '€40.50'],
    [4060, 'EUR', { fraction: 'never' }, '€41'],
    [9000, 'JPY', {}, '¥9,000'],
  ])('formats %i %s with %j as %s', (amountMinor, currency, options, expectedText) => {
    expect(createAmountFormatter('en-US')(amountMinor, currency, options)).toBe(expectedText);
  });
});

describe('groupAmountInput', () => {
  it.each([
    ['', 'en-GB', ''],
    ['0.05', 'en-GB', '0.05'],
    ['1234.', 'en-GB', '1,234.'],
    ['999999999999.90', 'en-GB', '999,999,999,999.90'],
    ['1234567,5', 'de-DE', '1.234.567,5'],
    ['1234567', 'en-IN', '12,34,567'],
    ['1234,56', 'en-GB', '1234,56'],
    ['12345678901234567890', 'en-GB', '12345678901234567890'],
  ])('formats "%s" in %s as "%s"', (text, locale, expectedText) => {
    expect(groupAmountInput(text, locale)).toBe(expectedText);
  });
});
