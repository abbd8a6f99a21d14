import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  decodeMoneyFields,
  encodeMoneyFields,
  euroPriceSchema,
  formatPrice,
  MAX_PRICE_CENTS,
} from './money';

test('every price survives encoding, JSON and decoding', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: MAX_PRICE_CENTS}), priceCents => {
      const wire = JSON.parse(
        JSON.stringify(
          encodeMoneyFields({id: '1', priceCents, oldPriceCents: null}),
        ),
      );
      expect(euroPriceSchema.safeParse(wire.price).success).toBe(true);
      expect(decodeMoneyFields(wire, ['price', 'oldPrice'])).toEqual({
        id: '1',
        priceCents,
        oldPriceCents: null,
      });
    }),
    {seed: 1, numRuns: 2000},
  );
});

test.each([0, -1, 1.005, 1e21, NaN, '5'])(
  'euroPriceSchema rejects %s',
  value => {
    expect(euroPriceSchema.safeParse(value).success).toBe(false);
  },
);

test.each([
  [0, '€0.00'],
  [4500, '€45.00'],
  [104900, '€1,049.00'],
  [123456789, '€1,234,567.89'],
])('formatPrice formats %i cents as %s', (cents, expectedText) => {
  expect(formatPrice(cents)).toBe(expectedText);
});
