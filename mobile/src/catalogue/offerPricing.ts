import type {EffectivePrice, Product, WebOffer} from '@voltagora/domain';
import {calculateEffectivePrice, isOfferActive} from '@voltagora/domain';
import type {PricedProduct} from './types';

const pricedProducts = new WeakMap<Product, PricedProduct>();

/** The prices that `storedOffers` give at `nowMs`, and for as long as no offer expires. */
export class OfferPricing {
  readonly storedOffers: readonly WebOffer[];
  /** Newest first. */
  readonly activeOffers: readonly WebOffer[];
  /** The next expiry; Infinity when no offer is active. */
  readonly validUntilMs: number = Infinity;
  private readonly validFromMs: number = -Infinity;
  private readonly nowMs: number;
  private readonly offersByProductId = new Map<string, WebOffer[]>();

  constructor(storedOffers: readonly WebOffer[], nowMs: number) {
    this.storedOffers = storedOffers;
    this.nowMs = nowMs;
    const activeEntries: {offer: WebOffer; startsAtMs: number}[] = [];
    for (const offer of storedOffers) {
      const expiresAtMs = Date.parse(offer.expiresAt);
      if (isOfferActive(offer, nowMs)) {
        const productOffers = this.offersByProductId.get(offer.productId) ?? [];
        this.offersByProductId.set(offer.productId, [...productOffers, offer]);
        this.validUntilMs = Math.min(this.validUntilMs, expiresAtMs);
        activeEntries.push({offer, startsAtMs: Date.parse(offer.startsAt)});
      } else {
        this.validFromMs = Math.max(this.validFromMs, expiresAtMs);
      }
    }
    this.activeOffers = activeEntries
      .sort((left, right) => right.startsAtMs - left.startsAtMs)
      .map(({offer}) => offer);
  }

  /** False once an offer expires, or when a corrected clock makes an expired one active again. */
  isValidAt(nowMs: number): boolean {
    return nowMs >= this.validFromMs && nowMs < this.validUntilMs;
  }

  listOfferedProductIds(): string[] {
    return [...this.offersByProductId.keys()];
  }

  calculatePrice(
    product: Pick<Product, 'id' | 'priceCents' | 'oldPriceCents'>,
  ): EffectivePrice {
    const offers = this.offersByProductId.get(product.id) ?? [];
    return calculateEffectivePrice(product, offers, this.nowMs);
  }

  /** Returns the same object while `product` and its winning offer are the same objects. */
  priceProduct(product: Product): PricedProduct {
    const effectivePrice = this.calculatePrice(product);
    let priced = pricedProducts.get(product);
    if (priced?.effectivePrice.offer !== effectivePrice.offer) {
      priced = {...product, effectivePrice};
      pricedProducts.set(product, priced);
    }
    return priced;
  }
}
