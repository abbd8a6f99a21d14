import assert from 'node:assert';
import {createProductSvg} from '../illustrations/paints';
import {KNOWN_PRODUCTS, type KnownProduct} from '../knownProducts';
import {deriveInteger} from '../random';
import {expandProductRange, type ProductVariant} from './productRange';
import {COMPUTING_RANGES} from './ranges/computing';
import {ENTERTAINMENT_RANGES} from './ranges/entertainment';
import {HOME_RANGES} from './ranges/home';
import {PHONE_RANGES} from './ranges/phones';

const FIRST_GENERATED_CODE = 4_200_000;
const CODE_INTERVAL = 1000;

export interface DemoProduct extends ProductVariant {
  id: string;
  code: string;
  knownProduct: KnownProduct | undefined;
}

function identifyVariant(variant: ProductVariant, index: number): DemoProduct {
  const knownProduct = Object.values(KNOWN_PRODUCTS).find(
    ({name}) => name === variant.name,
  );
  const code =
    knownProduct?.code ??
    String(
      FIRST_GENERATED_CODE +
        index * CODE_INTERVAL +
        deriveInteger(variant.name, 0, CODE_INTERVAL - 1),
    );
  return {...variant, id: `p${code}`, code, knownProduct};
}

export const DEMO_PRODUCTS: readonly DemoProduct[] = [
  ...COMPUTING_RANGES,
  ...PHONE_RANGES,
  ...ENTERTAINMENT_RANGES,
  ...HOME_RANGES,
]
  .flatMap(expandProductRange)
  .map(identifyVariant);

export function getDemoProduct(name: string): DemoProduct {
  const product = DEMO_PRODUCTS.find(candidate => candidate.name === name);
  assert(product, `no demo product has the name "${name}"`);
  return product;
}

/** Returns the gallery as SVG documents. Products of one range and colour share their images. */
export function listProductImages({range, colour}: DemoProduct): string[] {
  return range.illustration.map(view => createProductSvg(view, colour));
}

export function getMainImage({range, colour}: DemoProduct): string {
  return createProductSvg(range.illustration[0], colour);
}
