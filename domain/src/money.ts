import {z} from 'zod';

export const MAX_PRICE_CENTS = 100_000_000;

export function convertEurosToCents(euros: number): number {
  return Math.round(euros * 100);
}

export function convertCentsToEuros(cents: number): number {
  return cents / 100;
}

/** A wire amount: non-negative EUR with at most 2 decimals. */
export const euroAmountSchema = z
  .number()
  .min(0)
  .refine(
    euros => convertCentsToEuros(convertEurosToCents(euros)) === euros,
    'must have at most 2 decimals',
  );

/** A wire unit price: above zero and at most MAX_PRICE_CENTS. */
export const euroPriceSchema = euroAmountSchema
  .positive()
  .max(convertCentsToEuros(MAX_PRICE_CENTS));

type Amount = number | null | undefined;

type WithCentFields<Wire, Key extends string> = {
  [
    Field in keyof Wire as Field extends Key ? `${Field}Cents` : Field
  ]: Wire[Field];
};

type WithEuroFields<Value> = {
  [
    Field in keyof Value as Field extends `${infer Key}Cents` ? Key : Field
  ]: Value[Field];
};

/** Replaces each EUR field of `wire` that `keys` names with its `<key>Cents` field. */
export function decodeMoneyFields<
  Key extends string,
  Wire extends {[Field in Key]?: Amount},
>(wire: Wire, keys: readonly Key[]): WithCentFields<Wire, Key> {
  const result: Record<string, unknown> = {};
  for (const field in wire) {
    const value: unknown = wire[field];
    if ((keys as readonly string[]).includes(field)) {
      result[`${field}Cents`] =
        typeof value === 'number' ? convertEurosToCents(value) : value;
    } else {
      result[field] = value;
    }
  }
  return result as WithCentFields<Wire, Key>;
}

/** Replaces each top-level `<key>Cents` field of `entity` with its EUR wire field. */
export function encodeMoneyFields<Entity extends object>(
  entity: Entity,
): WithEuroFields<Entity> {
  const result: Record<string, unknown> = {};
  for (const field in entity) {
    const value: unknown = entity[field];
    if (field.endsWith('Cents')) {
      result[field.slice(0, -'Cents'.length)] =
        typeof value === 'number' ? convertCentsToEuros(value) : value;
    } else {
      result[field] = value;
    }
  }
  return result as WithEuroFields<Entity>;
}

/** Formats non-negative `cents` as `€1,049.00`. Avoids Intl, whose output varies by OS. */
export function formatPrice(cents: number): string {
  return `€${convertCentsToEuros(cents)
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}
