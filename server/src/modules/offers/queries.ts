import {encodeMoneyFields, webOfferWireSchema} from '@voltagora/domain';
import {and, gt, not, type SQL} from 'drizzle-orm';
import type {z} from 'zod';
import type {QueryExecutor} from '../../db/database';
import {
  getPublicationStatus,
  publicationStatusSchema,
} from '../catalogue/publicationStatus';
import {matchRunningOffers} from '../prices/effectivePrice';
import {webOffers} from './tables';

export const adminOfferSchema = webOfferWireSchema.extend({
  status: publicationStatusSchema,
});
export type AdminOffer = z.output<typeof adminOfferSchema>;

/** Returns the running and scheduled offers that match `condition`. */
export async function listOffers(
  executor: QueryExecutor,
  now: Date,
  condition?: SQL,
): Promise<AdminOffer[]> {
  const rows = await executor
    .select()
    .from(webOffers)
    .where(
      and(not(webOffers.isDeleted), gt(webOffers.expiresAt, now), condition),
    )
    .orderBy(webOffers.startsAt, webOffers.id);
  return rows.map(
    ({isPublished, isAnnounced, isDeleted, updatedAt, ...offer}) => ({
      ...encodeMoneyFields(offer),
      startsAt: offer.startsAt.toISOString(),
      expiresAt: offer.expiresAt.toISOString(),
      status: getPublicationStatus(isPublished),
    }),
  );
}

export async function listRunningOffers(
  executor: QueryExecutor,
  now: Date,
  condition?: SQL,
): Promise<Omit<AdminOffer, 'status'>[]> {
  const offers = await listOffers(
    executor,
    now,
    and(matchRunningOffers(now), condition),
  );
  return offers.map(({status, ...offer}) => offer);
}
