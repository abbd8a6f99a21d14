import type {pricePoints} from '../../../server/src/modules/prices/tables';
import {subtractDays} from '../../../server/src/time';
import {deriveInteger} from '../random';
import {hasOffer} from './highlights';
import type {DemoProductRecord} from './productRecords';

export type PricePointRow = typeof pricePoints.$inferInsert;

/** Changes `priceCents` by `percent` and rounds it to a shelf price, such as €24.90 or €549. */
export function adjustPrice(priceCents: number, percent: number): number {
  const exactCents = (priceCents * (100 + percent)) / 100;
  return exactCents < 10_000
    ? Math.ceil(exactCents / 100) * 100 - 10
    : Math.ceil(exactCents / 1000) * 1000 - 100;
}

/**
 * Returns list price changes, oldest first, that end at the current price. The price of a
 * product on offer last changed over 30 days before the offer, so it is the reference price.
 */
export function buildPriceHistory(
  product: DemoProductRecord,
  now: Date,
): PricePointRow[] {
  const {id: productId, priceCents, oldPriceCents, createdAt} = product;
  if (product.isNew) {
    return [{productId, at: createdAt, priceCents}];
  }

  function createPoint(
    minimumAgeDays: number,
    maximumAgeDays: number,
    pointPriceCents: number,
  ): PricePointRow {
    const ageDays = deriveInteger(
      `${productId}/${minimumAgeDays}`,
      minimumAgeDays,
      maximumAgeDays,
    );
    return {
      productId,
      at: subtractDays(now, ageDays),
      priceCents: pointPriceCents,
    };
  }

  const previousCents =
    oldPriceCents ??
    adjustPrice(priceCents, deriveInteger(`${productId}/previous`, 3, 8));
  return [
    {
      productId,
      at: createdAt,
      priceCents: adjustPrice(
        previousCents,
        deriveInteger(`${productId}/launch`, 1, 9),
      ),
    },
    createPoint(
      68,
      82,
      adjustPrice(
        previousCents,
        -deriveInteger(`${productId}/promotion`, 4, 12),
      ),
    ),
    createPoint(56, 63, previousCents),
    createPoint(
      hasOffer(product.name) ? 44 : 4,
      oldPriceCents ? 24 : 48,
      priceCents,
    ),
  ].filter(
    (point, index, points) =>
      point.priceCents !== points[index - 1]?.priceCents,
  );
}
