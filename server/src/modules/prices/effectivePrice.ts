import {sql, type Placeholder, type SQL} from 'drizzle-orm';

/** The condition on `web_offers` for an offer that is running at `now`. */
export function matchRunningOffers(now: Date | Placeholder): SQL {
  return sql`(web_offers.is_published and not web_offers.is_deleted and web_offers.expires_at > ${now})`;
}

/**
 * The effective price in cents of the enclosing query's `products` row. It is the set-based form
 * of `calculateEffectivePrice`, and a test holds the two equal.
 */
export function selectEffectivePriceCents(
  now: Date | Placeholder,
): SQL<number> {
  return sql<number>`least(products.price_cents, (
    select min(web_offers.offer_price_cents) from web_offers
    where web_offers.product_id = products.id and ${matchRunningOffers(now)}
  ))`;
}
