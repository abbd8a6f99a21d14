import {findPartitionPoint} from '../sortedStrings';
import type {ShardStore, SerializedShard} from './shardStore';
import {serializeShard} from './shardStore';

/** In code units of keys and postings. */
const TARGET_LEAF_SIZE = 16_000;
/** A frequent term has a leaf many times the target size, and one batch is written in one task. */
const WRITE_BATCH_SIZE = 8;

/** A run of consecutive keys, with the encoded postings of each. */
export interface Leaf {
  keys: string[];
  postings: string[];
}

export type DirectoryEntry = readonly [firstKey: string, leafName: string];
/** The leaves of one index, in key order. */
export type Directory = readonly DirectoryEntry[];

/** Returns the index in `directory` of the leaf that holds or would hold `key`. */
export function findLeafIndex(directory: Directory, key: string): number {
  const nextIndex = findPartitionPoint(
    directory.length,
    index => (directory[index] as DirectoryEntry)[0] <= key,
  );
  return Math.max(0, nextIndex - 1);
}

/** Packs entries, given in key order, into leaves whose names `currentDirectory` does not use. */
export class LeafWriter {
  readonly directory: DirectoryEntry[] = [];
  private readonly shards: ShardStore;
  private readonly indexName: string;
  private readonly reservedNames: Set<string>;
  private readonly unwrittenShards: SerializedShard[] = [];
  private leaf: Leaf = {keys: [], postings: []};
  private leafSize = 0;
  private nextLeafNumber = 0;

  constructor(
    shards: ShardStore,
    indexName: string,
    currentDirectory: Directory,
  ) {
    this.shards = shards;
    this.indexName = indexName;
    this.reservedNames = new Set(currentDirectory.map(entry => entry[1]));
  }

  appendEntry(key: string, encodedPostings: string): void {
    const entrySize = key.length + encodedPostings.length;
    if (this.leafSize + entrySize > TARGET_LEAF_SIZE) {
      this.closeLeaf();
    }
    this.leaf.keys.push(key);
    this.leaf.postings.push(encodedPostings);
    this.leafSize += entrySize;
  }

  retainLeaf(entry: DirectoryEntry): void {
    this.closeLeaf();
    this.directory.push(entry);
  }

  /** Writes the closed leaves, in full batches only. */
  async writeFullBatches(): Promise<void> {
    while (this.unwrittenShards.length >= WRITE_BATCH_SIZE) {
      await this.shards.writeShards(
        this.unwrittenShards.splice(0, WRITE_BATCH_SIZE),
      );
    }
  }

  async writeRemainder(): Promise<void> {
    await this.writeFullBatches();
    this.closeLeaf();
    await this.shards.writeShards(this.unwrittenShards.splice(0));
  }

  private closeLeaf(): void {
    const firstKey = this.leaf.keys[0];
    if (firstKey === undefined) {
      return;
    }
    let name: string;
    do {
      name = `${this.indexName}:${this.nextLeafNumber++}`;
    } while (this.reservedNames.has(name));
    this.directory.push([firstKey, name]);
    this.unwrittenShards.push(serializeShard(name, this.leaf));
    this.leaf = {keys: [], postings: []};
    this.leafSize = 0;
  }
}
