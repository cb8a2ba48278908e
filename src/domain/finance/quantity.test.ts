import { formatQuantity, formatQuantityInput, parseQuantity } from './quantity';

describe('parseQuantity', () => {
  it.each([
    ['16,5', 'en-IE', '16.5'],
    [' 016.50 ', 'en-IE', '16.5'],
    ['.125', 'de-DE', '0.125'],
    ['1,250', 'en-IE', '1250'],
    ['1,250', 'de-DE', '1.25'],
    ['0.123456789012345678', 'en-IE', '0.123456789012345678'],
  ])('reads %j in %s as %s', (text, locale, quantity) => {
    expect(parseQuantity(text, locale)).toEqual({ quantity });
  });

  it.each([
    ['', /Enter a quantity/],
    ['1e3', /Enter a number/],
    ['-2', /negative/],
    ['1234567890123', /12 digits/],
    ['0.1234567890123456789', /18 decimals/],
  ])('rejects %j', (text, message) => {
    expect(parseQuantity(text, 'en-IE').error).toMatch(message);
  });

  it('reads back a formatted quantity that resembles a grouped integer', () => {
    expect(parseQuantity(formatQuantityInput('1.125', 'de-DE'), 'de-DE')).toEqual({
      quantity: '1.125',
    });
  });
});

describe('formatQuantity', () => {
  it('groups the integer digits and keeps every decimal', () => {
    expect(formatQuantity('987654.123456789012345678', 'de-DE')).toBe('987.654,123456789012345678');
  });
});
