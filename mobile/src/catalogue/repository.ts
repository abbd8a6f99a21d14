import type {KeyValueStorage} from '../platform';
import {AccessCoordinator} from './accessCoordinator';
import {CatalogueState} from './catalogueState';
import {createCatalogueReader} from './reader';
import {CatalogueDatabase} from './storage/database';
import {
  EMPTY_MANIFEST,
  MANIFEST_NAME,
  manifestSchema,
} from './storage/manifest';
import {ShardStore} from './storage/shardStore';
import type {CatalogueRepository} from './types';
import {createCatalogueWriter, runCheckpoint} from './writer';

export interface CatalogueRepositoryOptions {
  storage: KeyValueStorage;
  getNowMs?: () => number;
}

async function loadState(
  storage: KeyValueStorage,
  getNowMs: () => number,
): Promise<CatalogueState> {
  const shards = new ShardStore(storage);
  try {
    const manifest = manifestSchema.parse(
      await shards.readShard(MANIFEST_NAME),
    );
    const database = new CatalogueDatabase(shards, manifest);
    return new CatalogueState(
      database,
      await database.readList('webOffers'),
      getNowMs,
    );
  } catch {
    // Without the manifest nothing can be found, and without the offers no price is right.
    return new CatalogueState(
      new CatalogueDatabase(shards, EMPTY_MANIFEST),
      [],
      getNowMs,
    );
  }
}

/**
 * Opens the stored catalogue by reading only its manifest and offers. Never rejects for bad
 * stored data: the catalogue is then empty, and the next sync downloads it.
 */
export async function openCatalogueRepository({
  storage,
  getNowMs = () => Date.now(),
}: CatalogueRepositoryOptions): Promise<CatalogueRepository> {
  const state = await loadState(storage, getNowMs);
  const access = new AccessCoordinator();
  const {database} = state.view;

  // Reads and writes queue behind the replay. A failure needs no handling here: runWrite
  // records an unreadable journal, and the next sync repeats a failed checkpoint.
  const replay = access.runCommit(() => database.replayJournal());
  access
    .runWrite(() => replay.then(() => runCheckpoint(database, access)))
    .catch(() => undefined);

  return {
    ...createCatalogueReader(state, access),
    ...createCatalogueWriter({storage, state, access, getNowMs}),
    close: () => {
      state.close();
      return access.runWrite(() => Promise.resolve());
    },
  };
}
