import {findKeyIndex, sortStrings} from '../sortedStrings';
import {TimeSlicer} from '../timeSlicing';
import type {Directory, DirectoryEntry, Leaf} from './indexLeaves';
import {findLeafIndex, LeafWriter} from './indexLeaves';
import type {PostingEdits, Postings} from './postings';
import {
  applyEdits,
  decodePostings,
  encodeEditedPostings,
  REMOVAL_MARKER,
} from './postings';
import type {ShardStore} from './shardStore';

const LAST_CODE_UNIT = '\uffff';
const EMPTY_LEAF: Leaf = {keys: [], postings: []};

/**
 * A sorted map from string keys to postings, stored as a directory of small leaves.
 * Edits collect in memory, where reads see them, until `writeLeaves` merges them.
 */
export class PostingIndex {
  readonly name: string;
  private readonly shards: ShardStore;
  private readonly readDirectory: () => Promise<Directory>;
  /** A number is a single addition, which saves an array for most keys. */
  private readonly edits = new Map<string, PostingEdits | number>();

  constructor(
    name: string,
    shards: ShardStore,
    readDirectory: () => Promise<Directory>,
  ) {
    this.name = name;
    this.shards = shards;
    this.readDirectory = readDirectory;
  }

  /** Returns whether this is the first edit of `key`. */
  addEdit(key: string, posting: number, isRemoval: boolean): boolean {
    const entry = this.edits.get(key);
    if (isRemoval) {
      this.getEdits(key).push(REMOVAL_MARKER, posting);
    } else if (typeof entry === 'object') {
      entry.push(posting);
    } else {
      this.edits.set(key, entry === undefined ? posting : [entry, posting]);
    }
    return entry === undefined;
  }

  /** Returns the edit list of `key`, for a caller that appends to it often. */
  getEdits(key: string): PostingEdits {
    const edits = this.readEdits(key);
    this.edits.set(key, edits);
    return edits;
  }

  hasEdits(): boolean {
    return this.edits.size > 0;
  }

  /** Returns the postings of each of `keys`; they are empty for an unknown key. */
  async readPostings(keys: readonly string[]): Promise<Postings[]> {
    const directory = await this.readDirectory();
    const entries = keys.map(key => directory[findLeafIndex(directory, key)]);
    const distinctEntries = [...new Set(entries)].filter(entry => !!entry);
    const leaves = await this.readLeaves(distinctEntries);
    const leavesByEntry = new Map<DirectoryEntry | undefined, Leaf>(
      leaves.map((leaf, index) => [distinctEntries[index], leaf]),
    );
    return keys.map((key, index) => {
      const leaf = leavesByEntry.get(entries[index]) ?? EMPTY_LEAF;
      const keyIndex = findKeyIndex(leaf.keys, key);
      const isStored = leaf.keys[keyIndex] === key;
      return this.mergeEntry(
        key,
        isStored ? leaf.postings[keyIndex] : undefined,
      );
    });
  }

  /** Visits, in no fixed order, each key that starts with one of the disjoint `prefixes`. */
  async scanPostings(
    prefixes: readonly string[],
    visitEntry: (key: string, postings: Postings) => void,
  ): Promise<void> {
    await this.scanKeys(prefixes, (key, encodedPostings) =>
      visitEntry(key, this.mergeEntry(key, encodedPostings)),
    );
  }

  /** Like `scanPostings`, without decoding. A visited key can have no postings left. */
  async scanKeys(
    prefixes: readonly string[],
    visitKey: (key: string, encodedPostings?: string) => void,
  ): Promise<void> {
    const directory = await this.readDirectory();
    const slicer = new TimeSlicer();
    const unstoredKeys = await this.findEditedKeys(prefixes, slicer);
    for (const prefix of prefixes) {
      const endKey = prefix + LAST_CODE_UNIT;
      const leaves = await this.readLeaves(
        directory.slice(
          findLeafIndex(directory, prefix),
          findLeafIndex(directory, endKey) + 1,
        ),
      );
      await slicer.visitItems(leaves, ({keys, postings}) => {
        const endIndex = findKeyIndex(keys, endKey);
        for (
          let index = findKeyIndex(keys, prefix);
          index < endIndex;
          index++
        ) {
          unstoredKeys.delete(keys[index] as string);
          visitKey(keys[index] as string, postings[index]);
        }
      });
    }
    await slicer.visitItems([...unstoredKeys], key => visitKey(key));
  }

  /**
   * Writes a merged copy of each edited leaf, and returns the directory that includes the copies.
   * The current leaves stay intact, so nothing changes until the caller stores that directory.
   */
  async writeLeaves(): Promise<Directory> {
    const directory = await this.readDirectory();
    const slicer = new TimeSlicer();
    const writer = new LeafWriter(this.shards, this.name, directory);
    const editedKeys = await sortStrings(Array.from(this.edits.keys()), slicer);
    let startIndex = 0;
    for (let index = 0; index < Math.max(directory.length, 1); index++) {
      const entry = directory[index];
      const nextEntry = directory[index + 1];
      const endIndex = nextEntry
        ? findKeyIndex(editedKeys, nextEntry[0])
        : editedKeys.length;
      if (entry && startIndex === endIndex) {
        writer.retainLeaf(entry);
      } else {
        const [leaf = EMPTY_LEAF] = await this.readLeaves(entry ? [entry] : []);
        const keys = editedKeys.slice(startIndex, endIndex);
        await this.mergeLeaf(leaf, keys, writer, slicer);
        await writer.writeFullBatches();
      }
      startIndex = endIndex;
    }
    await writer.writeRemainder();
    return writer.directory;
  }

  private async mergeLeaf(
    {keys, postings}: Leaf,
    editedKeys: readonly string[],
    writer: LeafWriter,
    slicer: TimeSlicer,
  ): Promise<void> {
    let index = 0;
    const copyEntriesUntil = (endIndex: number): void => {
      for (; index < endIndex; index++) {
        writer.appendEntry(keys[index] as string, postings[index] as string);
      }
    };
    await slicer.visitItems(editedKeys, key => {
      let stored: string | undefined;
      if (index < keys.length) {
        copyEntriesUntil(findKeyIndex(keys, key));
        stored = keys[index] === key ? postings[index++] : undefined;
      }
      const merged = encodeEditedPostings(stored, this.readEdits(key));
      if (merged) {
        writer.appendEntry(key, merged);
      }
    });
    copyEntriesUntil(keys.length);
  }

  private readEdits(key: string): PostingEdits {
    const entry = this.edits.get(key) ?? [];
    return typeof entry === 'number' ? [entry] : entry;
  }

  private mergeEntry(key: string, encodedPostings?: string): Postings {
    const stored = decodePostings(encodedPostings);
    return this.edits.has(key)
      ? applyEdits(stored, this.readEdits(key))
      : stored;
  }

  private async findEditedKeys(
    prefixes: readonly string[],
    slicer: TimeSlicer,
  ): Promise<Set<string>> {
    const prefixSet = new Set(prefixes);
    const editedKeys = Array.from(this.edits.keys());
    const matchingKeys = new Set<string>();
    for (const length of new Set(prefixes.map(prefix => prefix.length))) {
      const collectKey = (key: string): void => {
        if (prefixSet.has(key.slice(0, length))) {
          matchingKeys.add(key);
        }
      };
      await slicer.visitItems(editedKeys, collectKey, 1024);
    }
    return matchingKeys;
  }

  private readLeaves(entries: Directory): Promise<Leaf[]> {
    return this.shards.readShards<Leaf>(entries.map(entry => entry[1]));
  }
}
