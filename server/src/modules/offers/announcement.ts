import {formatPrice} from '@voltagora/domain';
import {and, eq, lt, not} from 'drizzle-orm';
import {getRetailerTime} from '../catalogue/retailerTime';
import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {queueBroadcastMessage} from '../notifications/queue';
import type {PushContent} from '../notifications/tables';
import {
  matchRunningOffers,
  selectEffectivePriceCents,
} from '../prices/effectivePrice';
import {products} from '../products/tables';
import {offerAnnouncements, webOffers} from './tables';

const FIRST_ANNOUNCEMENT_HOUR = 9;
const LAST_ANNOUNCEMENT_HOUR = 20;

/** Scheduled offers start at midnight, so the schedule announces them only during the day. */
export function isAnnouncementHour(write: CatalogueWrite): boolean {
  const {hour} = getRetailerTime(write);
  return hour >= FIRST_ANNOUNCEMENT_HOUR && hour <= LAST_ANNOUNCEMENT_HOUR;
}

function buildNewOffersContent(
  example: {productName: string; priceCents: number},
  offerCount: number,
): PushContent {
  const description = `${example.productName} for ${formatPrice(example.priceCents)}`;
  return {
    type: 'new_offers',
    title: offerCount === 1 ? 'New offer' : `${offerCount} new offers`,
    body:
      offerCount === 1
        ? description
        : `${description}, and ${offerCount - 1} more`,
    data: {offerCount},
  };
}

/**
 * Sends one message for the running offers that no message has counted, unless one was sent
 * today. Offers that miss today's message are counted in the next.
 */
export async function announceNewOffers(write: CatalogueWrite): Promise<void> {
  const {tx, now} = write;
  const date = getRetailerTime(write).toFormat('yyyy-MM-dd');
  if (
    (await tx.$count(offerAnnouncements, eq(offerAnnouncements.date, date))) > 0
  ) {
    return;
  }
  const offers = await tx
    .update(webOffers)
    .set({isAnnounced: true})
    .from(products)
    .where(
      and(
        eq(products.id, webOffers.productId),
        not(webOffers.isAnnounced),
        matchRunningOffers(now),
        // The app lists only an offer that sets its product's price.
        lt(webOffers.offerPriceCents, products.priceCents),
        eq(webOffers.offerPriceCents, selectEffectivePriceCents(now)),
      ),
    )
    .returning({
      productName: products.name,
      priceCents: webOffers.offerPriceCents,
    });
  if (!offers[0]) {
    return;
  }
  const messageCount = await queueBroadcastMessage(
    tx,
    buildNewOffersContent(offers[0], offers.length),
    now,
  );
  if (messageCount > 0) {
    await tx.insert(offerAnnouncements).values({date});
  }
}
