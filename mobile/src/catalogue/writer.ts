import type {KeyValueStorage} from '../platform';
import type {AccessCoordinator} from './accessCoordinator';
import type {CatalogueState} from './catalogueState';
import type {Transaction} from './storage/database';
import {CatalogueDatabase} from './storage/database';
import {EMPTY_MANIFEST, MANIFEST_NAME} from './storage/manifest';
import {ShardStore} from './storage/shardStore';
import {
  createLookupTransaction,
  createPageTransaction,
  isFullDownloadStart,
  sweepUnseenRows,
} from './storage/transactions';
import type {CatalogueWriter, SyncCursor} from './types';

interface WriterOptions {
  storage: KeyValueStorage;
  state: CatalogueState;
  access: AccessCoordinator;
  getNowMs(): number;
}

function changesContent({rowChanges, lists}: Transaction): boolean {
  return rowChanges.length > 0 || Object.keys(lists).length > 0;
}

/** Stores the index edits of `database`, if it has any. Call inside `access.runWrite`. */
export async function runCheckpoint(
  database: CatalogueDatabase,
  access: AccessCoordinator,
): Promise<void> {
  if (database.manifest.journalLength > 0) {
    await access.runCommit(await database.prepareCheckpoint());
  }
}

export function createCatalogueWriter({
  storage,
  state,
  access,
  getNowMs,
}: WriterOptions): CatalogueWriter {
  const getDatabase = (): CatalogueDatabase => state.view.database;

  function getSyncCursor(): SyncCursor {
    const {since, cursor} = access.corruptionError
      ? EMPTY_MANIFEST
      : getDatabase().manifest;
    return {since, cursor};
  }

  async function runTransaction(transaction: Transaction): Promise<void> {
    const commitTransaction =
      await getDatabase().prepareTransaction(transaction);
    await access.runCommit(async () => {
      await commitTransaction();
      if (changesContent(transaction)) {
        state.publishVersion(getDatabase(), transaction.lists.webOffers);
      }
    });
  }

  /** Removes a corrupt catalogue, or the keys that a lost manifest or an older format left. */
  function resetDatabase(): Promise<void> {
    return access.runCommit(async () => {
      const shards = new ShardStore(storage);
      state.publishVersion(new CatalogueDatabase(shards, EMPTY_MANIFEST), []);
      access.corruptionError = null;
      await shards.removeAllShards(MANIFEST_NAME);
    });
  }

  const hasStoredManifest = (): boolean =>
    getDatabase().manifest !== EMPTY_MANIFEST;

  return {
    getSyncCursor,
    getReceivedCount: () => getDatabase().manifest.receivedCount,
    subscribeToCorruption: access.corruptions.subscribe,

    applySyncPage: (page, request = getSyncCursor()) =>
      access.runWrite(async () => {
        if (access.corruptionError && !isFullDownloadStart(request)) {
          throw access.corruptionError;
        }
        if (access.corruptionError || !hasStoredManifest()) {
          await resetDatabase();
        }
        await runTransaction(
          await createPageTransaction(getDatabase(), page, request),
        );
      }),

    completeSync: () =>
      access.runWrite(async () => {
        if (access.corruptionError) {
          throw access.corruptionError;
        }
        await sweepUnseenRows(getDatabase(), runTransaction);
        await runCheckpoint(getDatabase(), access);
        await runTransaction({
          rowChanges: [],
          lists: {},
          manifest: {lastSyncAtMs: getNowMs()},
        });
        state.publishSyncTime();
      }),

    applyProductLookup: (lookup, requestedIds) =>
      access.runWrite(async () => {
        const transaction = await createLookupTransaction(
          getDatabase(),
          lookup,
          requestedIds,
        );
        if (!changesContent(transaction)) {
          return;
        }
        if (access.corruptionError) {
          throw access.corruptionError;
        }
        if (!hasStoredManifest()) {
          await resetDatabase();
        }
        await runTransaction(transaction);
      }),
  };
}
