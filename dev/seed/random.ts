import {createHash} from 'node:crypto';

/** Returns an integer from `minimum` to `maximum` that depends only on `key`. */
export function deriveInteger(
  key: string,
  minimum: number,
  maximum: number,
): number {
  const hash = createHash('sha256').update(key).digest().readUInt32BE();
  return minimum + (hash % (maximum - minimum + 1));
}

/** Returns true for `percent` per cent of all values of `key`. */
export function isSampled(key: string, percent: number): boolean {
  return deriveInteger(key, 1, 100) <= percent;
}
