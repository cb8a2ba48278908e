import { createAmountFormatter } from './formatAmount';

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
