import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {inferDecimalSeparator, parseCoordinate, parseNumber} from './numbers';

describe('parseNumber', () => {
  it('reads any amount as each locale formats it', () => {
    const formats = [
      'el-GR',
      'en-GB',
      'de-DE',
      'de-CH',
      'fr-FR',
      'nl-NL',
    ].flatMap(locale =>
      (['symbol', 'code'] as const).map(
        currencyDisplay =>
          new Intl.NumberFormat(locale, {
            style: 'currency',
            currency: 'EUR',
            currencyDisplay,
          }),
      ),
    );
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 100_000_000}),
        fc.constantFrom(...formats),
        (cents, format) => {
          expect(parseNumber(format.format(cents / 100), null)).toBe(
            cents / 100,
          );
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  });

  it.each([
    ['2,4', 2.4],
    ['1299', 1299],
    ['0.125', 0.125],
    ['.5', 0.5],
    ['1.000.000', 1_000_000],
    ['1.299E+03', 1299],
    ['１２．５', 12.5],
    ['19.990000000000002', 19.99],
  ])('reads %s as %d under either separator', (text, expected) => {
    expect(
      ([null, '.', ','] as const).map(separator =>
        parseNumber(text, separator),
      ),
    ).toEqual([expected, expected, expected]);
  });

  it('reads 1.299 only when the separator is known', () => {
    expect(() => parseNumber('1.299', null)).toThrow('can mean 1.299 or 1299');
    expect(parseNumber('1.299', ',')).toBe(1299);
    expect(parseNumber('1.299', '.')).toBe(1.299);
  });

  it.each([
    '',
    '€',
    'NaN',
    'Infinity',
    '0x10',
    '12 50',
    '1,2,3',
    '1.299.00',
    'about 5',
  ])('rejects "%s"', text => {
    expect(() => parseNumber(text, '.')).toThrow('must be a number');
  });

  it('rejects another currency', () => {
    expect(() => parseNumber('$12.50', null)).toThrow('other than EUR');
  });
});

it('infers the decimal separator only from text that has one reading', () => {
  expect(
    ['2,4', '1.299,00', '9.99', '1.299', '12', 'x'].map(inferDecimalSeparator),
  ).toEqual([',', ',', '.', null, null, null]);
});

it('reads a coordinate with three decimals', () => {
  expect(['37.975', '-23,735°'].map(parseCoordinate)).toEqual([
    37.975, -23.735,
  ]);
});
