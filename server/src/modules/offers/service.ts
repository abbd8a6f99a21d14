import {REFERENCE_PRICE_DAY_COUNT, type WebOffer} from '@voltagora/domain';
import {and, eq, gt, lte, not, sql} from 'drizzle-orm';
import {generateId} from '../../db/ids';
import {createValidationError, requireFound} from '../../http/ApiError';
import {calculateDayEnd} from '../../time';
import {deleteRow, deleteRows} from '../catalogue/deleteRows';
import {calculateStartsAt} from '../catalogue/retailerTime';
import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {recordPricePoints, matchPricePointsFrom} from '../prices/service';
import {isProductLive} from '../products/queries';
import {announceNewOffers} from './announcement';
import {listOffers, type AdminOffer} from './queries';
import {webOffers} from './tables';

export type WebOfferInput = Pick<
  WebOffer,
  'productId' | 'title' | 'offerPriceCents' | 'validUntil'
> & {
  validFrom?: string | null;
};

async function getOffer(
  {tx, now}: CatalogueWrite,
  id: string,
): Promise<AdminOffer> {
  const [offer] = await listOffers(tx, now, eq(webOffers.id, id));
  return requireFound(offer, `web offer ${id}`);
}

/** Publishes each offer that has started, with the lowest earlier price as its `referencePrice`. */
export async function publishDueOffers(write: CatalogueWrite): Promise<void> {
  const {tx, now, revision} = write;
  const isDue = and(
    not(webOffers.isDeleted),
    not(webOffers.isPublished),
    lte(webOffers.startsAt, now),
    gt(webOffers.expiresAt, now),
  );
  const dueOffers = await tx
    .select({productId: webOffers.productId})
    .from(webOffers)
    .where(isDue);
  const productIds = dueOffers.map(offer => offer.productId);
  // A price that this transaction has set is not in the history yet.
  await recordPricePoints(tx, productIds, now);
  const periodStart = sql`web_offers.starts_at - ${REFERENCE_PRICE_DAY_COUNT} * interval '24 hours'`;
  await tx
    .update(webOffers)
    .set({
      isPublished: true,
      updatedAt: revision,
      referencePriceCents: sql`(
        select min(price_cents) from price_points
        where ${matchPricePointsFrom(sql`web_offers.product_id`, periodStart)}
      )`,
    })
    .where(isDue);
  productIds.forEach(productId => write.repricedProductIds.add(productId));
  write.changedRowCount += dueOffers.length;
}

/** Deletes each offer that is over, and records the price that followed it at its `expiresAt`. */
export async function expireOffers(write: CatalogueWrite): Promise<void> {
  const isOver = lte(webOffers.expiresAt, write.now);
  const groups = await write.tx
    .select({
      expiresAt: webOffers.expiresAt,
      productIds: sql<string[]>`json_agg(product_id)`,
    })
    .from(webOffers)
    .where(
      and(not(webOffers.isDeleted), eq(webOffers.isPublished, true), isOver),
    )
    .groupBy(webOffers.expiresAt)
    .orderBy(webOffers.expiresAt);
  for (const {expiresAt, productIds} of groups) {
    await recordPricePoints(write.tx, productIds, expiresAt);
  }
  await deleteRows(write, webOffers, isOver);
}

/** Publishes the offer at once unless `validFrom` is a later date. */
export async function createWebOffer(
  write: CatalogueWrite,
  {validFrom, ...input}: WebOfferInput,
): Promise<AdminOffer> {
  const startsAt = calculateStartsAt(write, validFrom);
  const expiresAt = calculateDayEnd(
    input.validUntil,
    write.config.retailerTimeZone,
  );
  if (expiresAt <= startsAt) {
    throw createValidationError([
      {field: 'validUntil', message: 'must not be before today or validFrom'},
    ]);
  }
  if (!(await isProductLive(write.tx, input.productId))) {
    throw createValidationError([
      {
        field: 'productId',
        message: `product ${input.productId} does not exist`,
      },
    ]);
  }
  const id = generateId();
  await write.tx
    .insert(webOffers)
    .values({...input, id, startsAt, expiresAt, updatedAt: write.revision});
  if (startsAt <= write.now) {
    await expireOffers(write);
    await publishDueOffers(write);
    await announceNewOffers(write);
  }
  return getOffer(write, id);
}

export async function deleteWebOffer(
  write: CatalogueWrite,
  id: string,
): Promise<void> {
  const {productId} = await getOffer(write, id);
  await deleteRow(write, webOffers, id);
  write.repricedProductIds.add(productId);
}
