import {z} from 'zod';

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN =
  /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

/** Returns a schema for trimmed, storable text of `minLength` to `maxLength` characters. */
export function createTextSchema(
  maxLength: number,
  minLength = 1,
): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

/** Returns a schema for exactly `digitCount` digits; whitespace is removed first. */
export function createDigitsSchema(digitCount: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/\s/g, ''))
    .regex(
      new RegExp(`^\\d{${digitCount}}$`),
      `must be exactly ${digitCount} digits`,
    );
}

export const idSchema = createTextSchema(64);
export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const httpUrlSchema = createTextSchema(2000).regex(
  /^https?:\/\/[^\s/]\S*$/i,
  'must be an http or https URL',
);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
export const phoneSchema = z
  .string()
  .trim()
  .max(30)
  .regex(/^\(?\+?(?:[\s().-]*\d){7,15}$/, 'must contain 7 to 15 digits');
