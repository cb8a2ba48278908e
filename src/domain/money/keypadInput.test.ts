import { appendKeypadKey, applyDisplayEdit } from './keypadInput';

describe('appendKeypadKey', () => {
  it.each([
    ['007', 'EUR', 'en-IE', '7'],
    ['.5', 'EUR', 'en-IE', '0.5'],
    ['1.2.34', 'EUR', 'en-IE', '1.23'],
    ['19,999', 'EUR', 'de-DE', '19,99'],
    ['1.2345', 'BHD', 'en-IE', '1.234'],
    ['15.', 'JPY', 'en-IE', '15'],
    ['1234567890123', 'EUR', 'en-IE', '123456789012'],
  ])('turns the keys %s for %s in %s into %s', (keys, currency, locale, expectedText) => {
    expect([...keys].reduce((text, key) => appendKeypadKey(text, key, currency, locale), '')).toBe(
      expectedText,
    );
  });
});

describe('applyDisplayEdit', () => {
  it.each([
    ['1,2345', '12345'],
    ['1,234.', '1234.'],
    ['1,23', '123'],
    ['1,34', '134'],
    ['1,9234', '19234'],
    ['1,99', '1,99'],
    ['19,99', '19,99'],
    ['', ''],
  ])('reads the edit of "1,234" to "%s" as "%s"', (editedText, expectedText) => {
    expect(applyDisplayEdit('1234', '1,234', editedText)).toBe(expectedText);
  });
});
