import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {syncColumns} from '../catalogue/tables';

export const webOffers = pgTable(
  'web_offers',
  {
    id: text().primaryKey(),
    productId: text().notNull(),
    title: text().notNull(),
    offerPriceCents: integer().notNull(),
    referencePriceCents: integer(),
    validUntil: date().notNull(),
    startsAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
    /** False while the offer is scheduled: it is not sent to phones and sets no price. */
    isPublished: boolean().notNull().default(false),
    /** Whether a new-offers message has counted the offer. */
    isAnnounced: boolean().notNull().default(false),
    ...syncColumns,
  },
  table => [
    index('web_offers_product_index')
      .on(table.productId)
      .where(sql`not is_deleted`),
    index('web_offers_updated_at_index').on(table.updatedAt),
  ],
);

/** The dates, in the retailer's time zone, on which a new-offers message was sent. */
export const offerAnnouncements = pgTable('offer_announcements', {
  date: date().primaryKey(),
});
