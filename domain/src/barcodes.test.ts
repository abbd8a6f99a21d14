import {expect, test} from 'vitest';
import {normalizeBarcode} from './barcodes';

test.each([
  ['884912129741', '0884912129741'],
  [' 8 84912-12974 1 ', '884912129741'],
  ['vg-100a', 'VG-100A '],
])('%s and %s have the same key', (firstBarcode, secondBarcode) => {
  expect(normalizeBarcode(firstBarcode)).toBe(normalizeBarcode(secondBarcode));
});

test('numeric codes shorter than 8 digits keep their leading zeros', () => {
  expect(normalizeBarcode('0123456')).not.toBe(normalizeBarcode('123456'));
});
