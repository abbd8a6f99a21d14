import {LRUCache} from 'lru-cache';
import type {KeyValueStorage} from '../../platform';

/** Increase after any change to a stored shape, the tokenizer or the term weights. */
const FORMAT_VERSION = 1;
const NAMESPACE = 'catalogue:';
/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a part stays under 500 KB. */
const MAX_PART_LENGTH = 160_000;
/** In code units of JSON. */
const MAX_CACHE_SIZE = 6_000_000;
const READ_BATCH_SIZE = 32;
const REMOVE_BATCH_SIZE = 256;
const HEADER_PATTERN = /^(\d{1,4}),(\d+);/;

export class UnreadableShardError extends Error {
  constructor(names: readonly string[], cause: unknown) {
    super(`Cannot read catalogue shards ${names.join(', ')}`, {cause});
    this.name = 'UnreadableShardError';
  }
}

export interface SerializedShard {
  name: string;
  value: object;
  json: string;
}

export function serializeShard(name: string, value: object): SerializedShard {
  return {name, value, json: JSON.stringify(value)};
}

function formatKey(name: string, partIndex = 0): string {
  const key = `${NAMESPACE}v${FORMAT_VERSION}:${name}`;
  return partIndex === 0 ? key : `${key}+${partIndex}`;
}

function listKeys(name: string, partCount: number): string[] {
  return Array.from({length: partCount}, (_, index) => formatKey(name, index));
}

/** Splits `json` between code points. The first part starts with `partCount,length;`. */
function splitIntoParts(json: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + MAX_PART_LENGTH;
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) {
      end--;
    }
    parts.push(json.slice(start, end));
    start = end;
  }
  parts[0] = `${parts.length},${json.length};${parts[0]}`;
  return parts;
}

/** Named JSON values of any size over KeyValueStorage, with a bounded cache. Values are immutable. */
export class ShardStore {
  private readonly storage: KeyValueStorage;
  private readonly cache = new LRUCache<string, object>({
    maxSize: MAX_CACHE_SIZE,
  });
  /** The highest part count seen for each shard that has had several parts. */
  private readonly partCounts = new Map<string, number>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Rejects with UnreadableShardError when any of `names` is missing or corrupt. */
  async readShards<Value extends object>(
    names: readonly string[],
  ): Promise<Value[]> {
    const values = new Map(names.map(name => [name, this.cache.get(name)]));
    const missingNames = names.filter(name => !values.get(name));
    while (missingNames.length > 0) {
      const batch = missingNames.splice(0, READ_BATCH_SIZE);
      try {
        const heads = await this.readValues(batch.map(name => formatKey(name)));
        for (const [index, name] of batch.entries()) {
          // A concurrent read can have cached the shard; reusing it keeps row identities stable.
          values.set(
            name,
            this.cache.get(name) ??
              (await this.parseShard(name, heads[index] ?? '')),
          );
        }
      } catch (error) {
        throw new UnreadableShardError(batch, error);
      }
    }
    return names.map(name => values.get(name) as Value);
  }

  async readShard<Value extends object>(name: string): Promise<Value> {
    const [value] = await this.readShards<Value>([name]);
    return value as Value;
  }

  /** Writes all of `shards` or none of them. */
  async writeShards(shards: readonly SerializedShard[]): Promise<void> {
    const entries: Record<string, string> = {};
    for (const {name, json} of shards) {
      const parts = splitIntoParts(json);
      const partCount = this.recordPartCount(name, parts.length);
      listKeys(name, partCount).forEach((key, index) => {
        entries[key] = parts[index] ?? '';
      });
    }
    await this.storage.setMany(entries);
    for (const {name, value, json} of shards) {
      // Caching every written shard would let a download evict the ones on screen.
      if (this.cache.has(name)) {
        this.cache.set(name, value, {size: json.length});
      }
    }
  }

  /** Removes shards that nothing refers to. A failure only leaves unused keys, so it is ignored. */
  async discardShards(names: readonly string[]): Promise<void> {
    const keys = names.flatMap(name => {
      this.cache.delete(name);
      return listKeys(name, this.partCounts.get(name) ?? 1);
    });
    if (keys.length > 0) {
      await this.storage.removeMany(keys).catch(() => undefined);
    }
  }

  /** Removes the shards of every format version, starting with `firstName`. */
  async removeAllShards(firstName: string): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(key =>
      key.startsWith(NAMESPACE),
    );
    await this.storage.removeItem(formatKey(firstName));
    while (keys.length > 0) {
      await this.storage.removeMany(keys.splice(0, REMOVE_BATCH_SIZE));
    }
  }

  /** Retries once, because a failed read costs a whole download. */
  private async readValues(keys: string[]): Promise<string[]> {
    const entries = await this.storage
      .getMany(keys)
      .catch(() => this.storage.getMany(keys));
    return keys.map(key => entries[key] ?? '');
  }

  private async parseShard(name: string, head: string): Promise<object> {
    const header = HEADER_PATTERN.exec(head);
    if (!header) {
      throw new Error(`Shard ${name} is missing or has no header`);
    }
    const partCount = Number(header[1]);
    let json = head.slice(header[0].length);
    if (partCount > 1) {
      this.recordPartCount(name, partCount);
      const parts = await this.readValues(listKeys(name, partCount).slice(1));
      json += parts.join('');
    }
    if (json.length !== Number(header[2])) {
      throw new Error(
        `Shard ${name} has length ${json.length}, expected ${header[2]}`,
      );
    }
    const value = JSON.parse(json) as object;
    this.cache.set(name, value, {size: json.length});
    return value;
  }

  private recordPartCount(name: string, partCount: number): number {
    const highestCount = Math.max(partCount, this.partCounts.get(name) ?? 1);
    if (highestCount > 1) {
      this.partCounts.set(name, highestCount);
    }
    return highestCount;
  }
}
