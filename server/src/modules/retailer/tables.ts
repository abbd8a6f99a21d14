import type {Retailer} from '@voltagora/domain';
import {sql} from 'drizzle-orm';
import {check, integer, jsonb, pgTable} from 'drizzle-orm/pg-core';

export const retailerDetails = pgTable(
  'retailer_details',
  {
    id: integer().primaryKey().default(1),
    /** The sections that the retailer has set. */
    sections: jsonb().$type<Partial<Retailer>>().notNull(),
  },
  table => [check('retailer_details_single_row', sql`${table.id} = 1`)],
);
