import {
  formatPrice,
  type EffectivePrice,
  type WebOffer,
} from '@voltagora/domain';
import type {PricedProduct} from '../../catalogue/types';
import {formatTimeLeft} from '../../features/offers/offerPeriod';
import {describeProduct} from '../product/productText';

export interface OfferViewProps {
  offer: WebOffer;
  product: PricedProduct;
  nowMs: number;
}

/** Returns null without a struck-through price to save against. */
export function formatSaving({
  priceCents,
  previousPriceCents,
}: EffectivePrice): string | null {
  return previousPriceCents === null
    ? null
    : `Save ${formatPrice(previousPriceCents - priceCents)}`;
}

/** Returns the accessible name of a card that opens the product of `offer`. */
export function describeOffer({offer, product, nowMs}: OfferViewProps): string {
  return `${offer.title}: ${describeProduct(product)}, ${formatTimeLeft(offer, nowMs)}`;
}
