import {MAX_PRODUCT_LOOKUP_IDS, productWireSchema} from '@voltagora/domain';
import {Mutex} from 'async-mutex';
import type {PricedProduct} from '../catalogue/types';
import {SyncScheduler} from './syncScheduler';
import type {CatalogueSync, CatalogueSyncOptions} from './types';

export function createCatalogueSync(
  options: CatalogueSyncOptions,
): CatalogueSync {
  const {repository, remote} = options;
  // Each task requests and stores before the next starts, so an older row never replaces a newer one.
  const queue = new Mutex();
  const scheduler = new SyncScheduler(options, queue);
  const isOffline = (): boolean =>
    options.getConditions().connectionType === 'offline';

  async function refreshProducts(ids: readonly string[]): Promise<void> {
    const remainingIds = [...new Set(ids)];
    while (remainingIds.length > 0 && !isOffline()) {
      const batch = remainingIds.splice(0, MAX_PRODUCT_LOOKUP_IDS);
      await queue.runExclusive(async () =>
        repository.applyProductLookup(
          await remote.fetchProductsByIds(batch),
          batch,
        ),
      );
    }
  }

  async function lookUpCode(code: string): Promise<PricedProduct | null> {
    const localProduct = await repository.findProductByCode(code);
    const isValidCode = productWireSchema.shape.code.safeParse(code).success;
    if (localProduct || isOffline() || !isValidCode) {
      return localProduct;
    }
    await queue.runExclusive(async () =>
      repository.applyProductLookup(await remote.fetchProductsByCode(code), []),
    );
    return repository.findProductByCode(code);
  }

  return {
    getStatus: () => scheduler.status,
    subscribe: scheduler.statusChanges.subscribe,
    startSchedule: () => scheduler.startSchedule(),
    checkSchedule: () => scheduler.checkSchedule(),
    runSync: runOptions => scheduler.runSync(runOptions?.allowMobileData),
    refreshProducts,
    lookUpCode,
  };
}
