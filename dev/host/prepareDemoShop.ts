import type {ServerConfig} from '../../server/src/config';
import {createServerContext} from '../../server/src/context';
import {migrateDatabase} from '../../server/src/db/migrate';
import {products} from '../../server/src/modules/products/tables';
import {seedDemoShop, writeDemoMedia} from '../seed/seedDemoShop';

/** Migrates the database and seeds it when it has no product; otherwise restores missing media. */
export async function prepareDemoShop(config: ServerConfig): Promise<void> {
  const context = createServerContext({config});
  try {
    await migrateDatabase(config.databaseUrl, context.logger);
    if ((await context.db.$count(products)) === 0) {
      await seedDemoShop(context);
    } else {
      await writeDemoMedia(context);
    }
  } finally {
    await context.pool.end();
  }
}
