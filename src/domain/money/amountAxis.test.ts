import fc from 'fast-check';

import { listAmountTicks } from './amountAxis';
import { createAmountFormatter } from './formatAmount';

function listTicks(amountsMinor, currency = 'EUR', locale = 'en-IE') {
  return listAmountTicks(amountsMinor, currency, {
    locale,
    formatAmount: createAmountFormatter(locale),
  });
}

describe('listAmountTicks', () => {
  it.each([
    [[0, 380_000], 'EUR', 'en-IE', ['0', '€2k', '€4k']],
    [[-4000, 9000], 'EUR', 'en-IE', ['−€50', '0', '€50', '€100']],
    [[0, 3], 'EUR', 'en-IE', ['0', '€1']],
    [[0, 3_800_000], 'JPY', 'en-US', ['0', '¥2M', '¥4M']],
    [[60_000, 140_000], 'EUR', 'de-DE', ['500\u00a0€', '1k\u00a0€', '1,5k\u00a0€']],
  ])('labels %j %s in %s', (amountsMinor, currency, locale, expected) => {
    expect(listTicks(amountsMinor, currency, locale).map(({ label }) => label)).toEqual(expected);
  });

  it('encloses any amounts with at most five distinct labels', () => {
    const amount = fc.integer({ min: -1e14, max: 1e14 });
    fc.assert(
      fc.property(amount, fc.oneof(fc.nat(), amount.map(Math.abs)), (minMinor, spanMinor) => {
        const ticks = listTicks([minMinor, minMinor + spanMinor]);

        expect(ticks[0].value).toBeLessThanOrEqual(minMinor);
        expect(ticks.at(-1).value).toBeGreaterThanOrEqual(minMinor + spanMinor);
        expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
        expect(ticks.length).toBeLessThanOrEqual(5);
      }),
    );
  });
});
