import type {ServerContext} from '../../server/src/context';
import {writeCatalogue} from '../../server/src/modules/catalogue/writeCatalogue';
import {upsertCategories} from '../../server/src/modules/categories/service';
import {pricePoints} from '../../server/src/modules/prices/tables';
import {upsertProducts} from '../../server/src/modules/products/upsertProducts';
import {updateRetailer} from '../../server/src/modules/retailer/service';
import {upsertStores} from '../../server/src/modules/stores/service';
import {buildCategories} from './catalogue/categories';
import {DEMO_PRODUCTS} from './catalogue/demoProducts';
import {buildPriceHistory} from './catalogue/prices';
import {buildProductRecord} from './catalogue/productRecords';
import {writeDemoMedia} from './media/writeDemoMedia';
import {seedNewsletter} from './newsletter/seedNewsletter';
import {DEMO_RETAILER} from './retailer';
import {seedCustomers} from './seedCustomers';
import {seedOffers} from './seedOffers';
import {DEMO_STORES} from './stores';

export {writeDemoMedia};

function seedCatalogue(context: ServerContext): Promise<void> {
  return writeCatalogue(context, async write => {
    const {tx, now} = write;
    const records = DEMO_PRODUCTS.map(product =>
      buildProductRecord(product, now),
    );
    await upsertCategories(write, buildCategories());
    await upsertProducts(write, records);
    await tx
      .insert(pricePoints)
      .values(records.flatMap(record => buildPriceHistory(record, now)));
    await upsertStores(write, DEMO_STORES);
    await updateRetailer(tx, DEMO_RETAILER);
  });
}

/** Fills a migrated, empty database. Dates are relative to `context.getNow()`. */
export async function seedDemoDatabase(context: ServerContext): Promise<void> {
  await seedCatalogue(context);
  await seedCustomers(context);
  await seedOffers(context);
  await seedNewsletter(context);
}

export async function seedDemoShop(context: ServerContext): Promise<void> {
  await writeDemoMedia(context);
  await seedDemoDatabase(context);
}
