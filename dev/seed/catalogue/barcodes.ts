import {isSampled} from '../random';
import type {DemoProduct} from './demoProducts';

function appendCheckDigit(digits: string): string {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
      0,
    );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

/** The numeric codes use GS1's restricted-circulation prefixes, so none names a real product. */
export function buildBarcodes({
  code,
  name,
  knownProduct,
}: DemoProduct): string[] {
  if (knownProduct) {
    return [knownProduct.barcode];
  }
  const ean13 = appendCheckDigit(`29000${code}`);
  const upcA = appendCheckDigit(`4000${code}`);
  const ean8 = appendCheckDigit(`2${code.slice(1)}`);
  const code128 = `${name.slice(0, 3).toUpperCase()}-${code.slice(1)}`;
  return [
    ean13,
    ...[upcA, ean8, code128].filter(barcode => isSampled(barcode, 12)),
  ];
}
