import {isOrderable, normalizeBarcode} from '@voltagora/domain';
import {describe, expect, it, vi} from 'vitest';
import {KNOWN_PRODUCTS} from '../knownProducts';
import {buildCategories} from './categories';
import {DEMO_PRODUCTS} from './demoProducts';
import {hasOffer, NEW_PRODUCT_NAMES, TOP_PRODUCT_NAMES} from './highlights';
import {buildPriceHistory} from './prices';
import {buildProductRecord} from './productRecords';

const NOW = new Date('2030-03-12T10:00:00Z');
const records = DEMO_PRODUCTS.map(product => buildProductRecord(product, NOW));
const barcodes = records.flatMap(record => record.barcodes);

function findRecord({code}: {code: string}) {
  return records.find(record => record.code === code)!;
}

describe('demo catalogue', () => {
  it('has 450 or more products, all in 24 or more leaf categories', () => {
    const categories = buildCategories();
    const leafIds = categories
      .map(({id}) => id)
      .filter(id => !categories.some(({parentId}) => parentId === id));
    expect(records.length).toBeGreaterThanOrEqual(450);
    expect(leafIds.length).toBeGreaterThanOrEqual(24);
    expect(new Set(records.map(record => record.categoryId))).toEqual(
      new Set(leafIds),
    );
  });

  it('has unique codes, names and barcodes', () => {
    const keys = [
      ...records.flatMap(({code, name}) => [code, name]),
      ...barcodes.map(normalizeBarcode),
    ];
    expect(new Set(keys).size).toBe(keys.length);
  });

  it('has valid check digits in EAN-8, UPC-A and EAN-13 barcodes', () => {
    const gtins = barcodes.filter(barcode => /^\d+$/.test(barcode));
    expect(new Set(gtins.map(gtin => gtin.length))).toEqual(
      new Set([8, 12, 13]),
    );
    for (const gtin of gtins) {
      const weightedSum = [...gtin.padStart(14, '0')].reduce(
        (sum, digit, index) => sum + Number(digit) * (index % 2 ? 1 : 3),
        0,
      );
      expect(weightedSum % 10, gtin).toBe(0);
    }
  });

  it('gives each product 8 to 15 specs and two or more images', () => {
    for (const {name, specs, imageUrls} of records) {
      expect(Object.keys(specs).length, name).toBeGreaterThanOrEqual(8);
      expect(Object.keys(specs).length, name).toBeLessThanOrEqual(15);
      expect(new Set(imageUrls).size, name).toBeGreaterThanOrEqual(2);
    }
  });

  it('links only to other products and to categories that exist', () => {
    const ids = new Set(records.map(({id}) => id));
    for (const {id, relatedIds, alternativeIds} of records) {
      expect(
        [...relatedIds, ...alternativeIds].filter(
          linkedId => linkedId === id || !ids.has(linkedId),
        ),
      ).toEqual([]);
    }
    expect(buildCategories().map(({name}) => name)).toEqual(
      expect.arrayContaining(
        DEMO_PRODUCTS.flatMap(({range}) => range.relatedCategories),
      ),
    );
  });

  it('flags every product of the top and new lists', () => {
    expect(records.filter(({isTop}) => isTop)).toHaveLength(
      TOP_PRODUCT_NAMES.length,
    );
    expect(records.filter(({isNew}) => isNew)).toHaveLength(
      NEW_PRODUCT_NAMES.length,
    );
  });

  it.each(Object.entries(KNOWN_PRODUCTS))(
    'contains known product %s',
    (key, {barcode, ...fields}) => {
      const record = findRecord(fields);
      expect(record).toMatchObject({...fields, barcodes: [barcode]});
      expect(hasOffer(record.name)).toBe(false);
      expect(isOrderable(record)).toBe(
        key !== 'outOfStock' && key !== 'storeOnly',
      );
    },
  );

  it('gives flagship links and a datasheet, and withoutLinks neither', () => {
    const flagship = findRecord(KNOWN_PRODUCTS.flagship);
    expect(flagship.relatedIds).toHaveLength(4);
    expect(flagship.alternativeIds).toHaveLength(4);
    expect(flagship.pdfUrl).toMatch(/\.pdf$/);
    expect(findRecord(KNOWN_PRODUCTS.withoutLinks)).toMatchObject({
      relatedIds: [],
      alternativeIds: [],
      pdfUrl: null,
    });
  });

  it('builds past, ordered price histories that end at the current price', () => {
    for (const record of records) {
      const points = buildPriceHistory(record, NOW);
      const times = [...points.map(({at}) => at.getTime()), NOW.getTime()];
      expect(times).toEqual(
        [...new Set(times)].sort((left, right) => left - right),
      );
      expect(points.at(-1)!.priceCents).toBe(record.priceCents);
      if (record.oldPriceCents !== null) {
        expect(points.at(-2)!.priceCents).toBe(record.oldPriceCents);
        expect(record.oldPriceCents).toBeGreaterThan(record.priceCents);
      }
    }
  });

  it('builds the same records from freshly loaded modules', async () => {
    vi.resetModules();
    const {DEMO_PRODUCTS: reloadedProducts} = await import('./demoProducts');
    const reloadedModule = await import('./productRecords');
    expect(
      reloadedProducts.map(product =>
        reloadedModule.buildProductRecord(product, NOW),
      ),
    ).toEqual(records);
  });
});
