import type {Product} from '@voltagora/domain';
import type {ProductRecord} from '../../../server/src/modules/products/productEdits';
import {subtractDays} from '../../../server/src/time';
import {KNOWN_PRODUCTS} from '../knownProducts';
import {getDatasheetUrl, getImageUrl} from '../media/mediaUrls';
import {deriveInteger, isSampled} from '../random';
import {buildBarcodes} from './barcodes';
import {getCategoryId, getLeafCategoryName} from './categories';
import {
  DEMO_PRODUCTS,
  listProductImages,
  type DemoProduct,
} from './demoProducts';
import {
  isHighlighted,
  NEW_PRODUCT_NAMES,
  TOP_PRODUCT_NAMES,
} from './highlights';
import {adjustPrice} from './prices';

export type DemoProductRecord = Required<ProductRecord>;

const FLAGSHIP_OLD_PRICE_CENTS = 104_900;
const MAX_ALTERNATIVE_COUNT = 4;
const CATEGORIES_WITHOUT_DATASHEETS = [
  'Cables',
  'Chargers',
  'Kettles',
  'Laptop Bags',
];

/** Whether the product is exempt from sampled discounts and shortages. */
function isPinned({name, knownProduct}: DemoProduct): boolean {
  return knownProduct !== undefined || isHighlighted(name);
}

function getAvailability(
  product: DemoProduct,
): Pick<Product, 'onlineAvailable' | 'stockStatus'> {
  const {code, knownProduct} = product;
  if (isPinned(product)) {
    return {
      onlineAvailable: knownProduct !== KNOWN_PRODUCTS.storeOnly,
      stockStatus:
        knownProduct === KNOWN_PRODUCTS.outOfStock
          ? 'out_of_stock'
          : 'in_stock',
    };
  }
  const stockedStatus = isSampled(`${code}/limited`, 16)
    ? 'limited'
    : 'in_stock';
  return {
    onlineAvailable: isSampled(`${code}/online`, 90),
    stockStatus: isSampled(`${code}/stocked`, 92)
      ? stockedStatus
      : 'out_of_stock',
  };
}

function getOldPriceCents(product: DemoProduct): number | null {
  const {code, priceCents, knownProduct} = product;
  if (knownProduct === KNOWN_PRODUCTS.flagship) {
    return FLAGSHIP_OLD_PRICE_CENTS;
  }
  return !isPinned(product) && isSampled(`${code}/discounted`, 16)
    ? adjustPrice(priceCents, deriveInteger(`${code}/discount`, 10, 30))
    : null;
}

function listRelatedIds({code, range}: DemoProduct): string[] {
  return range.relatedCategories.flatMap(categoryName => {
    const candidates = DEMO_PRODUCTS.filter(
      candidate => getLeafCategoryName(candidate) === categoryName,
    );
    return (
      candidates[
        deriveInteger(`${code}/${categoryName}`, 0, candidates.length - 1)
      ]?.id ?? []
    );
  });
}

/** Returns the variant closest in price of each other model of the range. */
function listAlternativeIds({range, model, priceCents}: DemoProduct): string[] {
  return DEMO_PRODUCTS.filter(
    candidate => candidate.range === range && candidate.model !== model,
  )
    .sort(
      (left, right) =>
        Math.abs(left.priceCents - priceCents) -
        Math.abs(right.priceCents - priceCents),
    )
    .filter(
      (candidate, index, candidates) =>
        candidates.findIndex(other => other.model === candidate.model) ===
        index,
    )
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({id}) => id);
}

export function hasDatasheet(product: DemoProduct): boolean {
  return !CATEGORIES_WITHOUT_DATASHEETS.includes(getLeafCategoryName(product));
}

export function buildProductRecord(
  product: DemoProduct,
  now: Date,
): DemoProductRecord {
  const {id, code, name, model, priceCents, specs, knownProduct} = product;
  const isNew = NEW_PRODUCT_NAMES.includes(name);
  const ageDays = isNew
    ? 8 + NEW_PRODUCT_NAMES.indexOf(name)
    : deriveInteger(`${code}/age`, 100, 540);
  const hasLinks = isPinned(product)
    ? knownProduct !== KNOWN_PRODUCTS.withoutLinks
    : isSampled(`${model}/links`, 75);
  return {
    id,
    code,
    name,
    priceCents,
    specs,
    isNew,
    isTop: TOP_PRODUCT_NAMES.includes(name),
    barcodes: buildBarcodes(product),
    categoryId: getCategoryId(getLeafCategoryName(product)),
    oldPriceCents: getOldPriceCents(product),
    ...getAvailability(product),
    imageUrls: listProductImages(product).map(image => getImageUrl(image)),
    pdfUrl: hasDatasheet(product) ? getDatasheetUrl(product) : null,
    relatedIds: hasLinks ? listRelatedIds(product) : [],
    alternativeIds: hasLinks ? listAlternativeIds(product) : [],
    createdAt: subtractDays(now, ageDays),
  };
}
