import {randomInt} from 'node:crypto';

const ID_ALPHABET =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 10;

/**
 * Returns a 59-bit id. It is short because phones store one for each product, and random so that
 * a restored database never reissues an id that a phone holds for another record.
 */
export function generateId(): string {
  return Array.from({length: ID_LENGTH}, () =>
    ID_ALPHABET.charAt(randomInt(ID_ALPHABET.length)),
  ).join('');
}
