import fc from 'fast-check';
import {expect, test} from 'vitest';
import {mergeBasketLines} from './basket';

const linesArbitrary = fc.uniqueArray(
  fc.record({
    productId: fc.constantFrom('a', 'b', 'c', 'd'),
    qty: fc.integer({min: 1, max: 10}),
    priceAtAddCents: fc.integer({min: 1, max: 9999}),
  }),
  {selector: line => line.productId},
);

test('mergeBasketLines adds the quantities of each product up to 10', () => {
  fc.assert(
    fc.property(linesArbitrary, linesArbitrary, (accountLines, guestLines) => {
      const expectedQuantities = new Map();
      for (const {productId, qty} of [...accountLines, ...guestLines]) {
        expectedQuantities.set(
          productId,
          (expectedQuantities.get(productId) ?? 0) + qty,
        );
      }
      expect(
        mergeBasketLines(accountLines, guestLines).map(line => [
          line.productId,
          line.qty,
        ]),
      ).toEqual(
        [...expectedQuantities].map(([productId, qty]) => [
          productId,
          Math.min(10, qty),
        ]),
      );
    }),
    {seed: 1},
  );
});
