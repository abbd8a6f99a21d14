import fc from 'fast-check';
import {expect, test} from 'vitest';
import {convertEurosToCents} from './money';
import {calculateIncludedVat, calculateOrderTotals} from './orderTotals';

test('3 × €10.70 + €17.90 is €50.00 with free delivery and a total of €52.00', () => {
  expect(
    calculateOrderTotals([
      {qty: 3, unitPriceCents: convertEurosToCents(10.7)},
      {qty: 1, unitPriceCents: convertEurosToCents(17.9)},
    ]),
  ).toEqual({
    subtotalCents: 5000,
    deliveryFeeCents: 0,
    codFeeCents: 200,
    totalCents: 5200,
  });
});

test('the total adds €5.00 of fees below €50.00 and €2.00 from €50.00', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 10}),
      fc.integer({min: 1, max: 6000}),
      (qty, unitPriceCents) => {
        const subtotalCents = qty * unitPriceCents;
        expect(calculateOrderTotals([{qty, unitPriceCents}]).totalCents).toBe(
          subtotalCents + (subtotalCents < 5000 ? 500 : 200),
        );
      },
    ),
    {
      seed: 1,
      examples: [
        [1, 4999],
        [1, 5000],
      ],
    },
  );
});

test('calculateIncludedVat extracts 24% VAT from a gross amount', () => {
  expect(calculateIncludedVat(12400, 24)).toBe(2400);
  expect(calculateIncludedVat(4500, 24)).toBe(871);
});
