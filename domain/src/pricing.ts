import {z} from 'zod';
import type {Product, WebOffer} from './catalogue';
import {instantSchema} from './fields';
import {decodeMoneyFields, euroPriceSchema} from './money';

export const PRICE_HISTORY_DAY_COUNT = 90;
export const REFERENCE_PRICE_DAY_COUNT = 30;

export interface EffectivePrice {
  priceCents: number;
  /** The struck-through price; null unless it is above `priceCents`. */
  previousPriceCents: number | null;
  /** The web offer that sets `priceCents`, if any. */
  offer: WebOffer | null;
}

/**
 * Returns whether a published `offer` is still running at `nowMs`. `startsAt` is not
 * compared, because the server publishes an offer only once it has started.
 */
export function isOfferActive(
  offer: Pick<WebOffer, 'expiresAt'>,
  nowMs: number,
): boolean {
  return nowMs < Date.parse(offer.expiresAt);
}

/** Returns the lowest of the price of `product` and its published `offers` active at `nowMs`. */
export function calculateEffectivePrice(
  product: Pick<Product, 'priceCents' | 'oldPriceCents'>,
  offers: readonly WebOffer[],
  nowMs: number,
): EffectivePrice {
  let offer: WebOffer | null = null;
  let priceCents = product.priceCents;
  for (const candidate of offers) {
    if (
      candidate.offerPriceCents < priceCents &&
      isOfferActive(candidate, nowMs)
    ) {
      offer = candidate;
      priceCents = candidate.offerPriceCents;
    }
  }
  const previousPriceCents =
    (offer ? offer.referencePriceCents : product.oldPriceCents) ?? 0;
  return {
    priceCents,
    previousPriceCents:
      previousPriceCents > priceCents ? previousPriceCents : null,
    offer,
  };
}

/** Returns the saving in whole percent, rounded down so that it is never overstated. */
export function calculateDiscountPercent({
  priceCents,
  previousPriceCents,
}: Omit<EffectivePrice, 'offer'>): number {
  return previousPriceCents === null
    ? 0
    : Math.floor(
        ((previousPriceCents - priceCents) * 100) / previousPriceCents,
      );
}

/** Response of `GET /products/:id/price-history`: effective price changes, oldest first. */
export const priceHistorySchema = z.object({
  points: z.array(
    z
      .object({at: instantSchema, price: euroPriceSchema})
      .transform(wire => decodeMoneyFields(wire, ['price'])),
  ),
});
export type PricePoint = z.output<typeof priceHistorySchema>['points'][number];
