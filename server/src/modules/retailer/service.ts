import type {Retailer} from '@voltagora/domain';
import {sql} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database';
import {definePreparedQuery} from '../../db/preparedQuery';
import {retailerDetails} from './tables';

const DEFAULT_RETAILER: Retailer = {
  contact: null,
  seller: null,
  vatRatePercent: 24,
  terms: null,
  appVersions: null,
};

const getRetailerQuery = definePreparedQuery(db =>
  db.select().from(retailerDetails).prepare('select_retailer'),
);

export async function getRetailer(executor: QueryExecutor): Promise<Retailer> {
  const [row] = await getRetailerQuery(executor).execute();
  return {...DEFAULT_RETAILER, ...row?.sections};
}

/** Replaces each section that `sections` holds and keeps the others. */
export async function updateRetailer(
  executor: QueryExecutor,
  sections: Partial<Retailer>,
): Promise<Retailer> {
  await executor
    .insert(retailerDetails)
    .values({sections})
    .onConflictDoUpdate({
      target: retailerDetails.id,
      set: {sections: sql`${retailerDetails.sections} || excluded.sections`},
    });
  return getRetailer(executor);
}
