import fc from 'fast-check';
import {expect, test} from 'vitest';
import {calculateDiscountPercent, calculateEffectivePrice} from './pricing';

function buildOffer(offerPriceCents, expiresAtMs, referencePriceCents = null) {
  return {
    offerPriceCents,
    referencePriceCents,
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}

test('the effective price is the minimum of the price and the unexpired offers', () => {
  const centsArbitrary = fc.integer({min: 1, max: 50});
  fc.assert(
    fc.property(
      centsArbitrary,
      fc.array(fc.tuple(centsArbitrary, fc.nat(10))),
      fc.nat(10),
      (priceCents, offers, nowMs) => {
        const result = calculateEffectivePrice(
          {priceCents, oldPriceCents: null},
          offers.map(offer => buildOffer(...offer)),
          nowMs,
        );
        const activePrices = offers
          .filter(([, expiresAtMs]) => expiresAtMs > nowMs)
          .map(([cents]) => cents);
        expect(result.priceCents).toBe(Math.min(priceCents, ...activePrices));
      },
    ),
    {seed: 1},
  );
});

test('an offer is compared with its referencePrice and never with oldPrice', () => {
  const product = {priceCents: 10000, oldPriceCents: 15000};
  expect(calculateEffectivePrice(product, [], 0).previousPriceCents).toBe(
    15000,
  );
  expect(
    calculateEffectivePrice(product, [buildOffer(9000, 1, 9500)], 0)
      .previousPriceCents,
  ).toBe(9500);
  expect(
    calculateEffectivePrice(product, [buildOffer(9000, 1, 8500)], 0)
      .previousPriceCents,
  ).toBeNull();
});

test('calculateDiscountPercent rounds down', () => {
  expect(
    calculateDiscountPercent({priceCents: 17900, previousPriceCents: 22900}),
  ).toBe(21);
});
