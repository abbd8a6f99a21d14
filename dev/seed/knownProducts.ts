export interface KnownProduct {
  code: string;
  name: string;
  priceCents: number;
  barcode: string;
}

/**
 * Products of the demo shop that tests and the control panel rely on. None has a web offer,
 * and each is orderable unless its comment says otherwise.
 */
export const KNOWN_PRODUCTS = {
  /** €20.00. */
  priced20: {
    code: '4100020',
    name: 'Sonara Lite 200 Headphones',
    priceCents: 2000,
    barcode: '2900041000206',
  },
  /** €100.00. */
  priced100: {
    code: '4100100',
    name: 'Sonara Roam 4 Portable Speaker',
    priceCents: 10000,
    barcode: '2900041001005',
  },
  /** €10.70. */
  priced1070: {
    code: '4101070',
    name: 'Ampera Link USB-C Cable 2 m',
    priceCents: 1070,
    barcode: '2900041010700',
  },
  /** €17.90, with Greek text in its name. */
  priced1790: {
    code: '4101790',
    name: 'Ampera Φορτιστής USB-C 30 W',
    priceCents: 1790,
    barcode: '2900041017907',
  },
  ean13: {
    code: '4100013',
    name: 'Lumio Nova 8 Pro 5G 256 GB Lavender',
    priceCents: 64900,
    barcode: '2900041000138',
  },
  ean8: {
    code: '4100008',
    name: 'Kestrel Glide M3 Wireless Mouse',
    priceCents: 2490,
    barcode: '20410087',
  },
  upcA: {
    code: '4100012',
    name: 'Orbis Strike Wireless Controller',
    priceCents: 5990,
    barcode: '400041000128',
  },
  code128: {
    code: '4100128',
    name: 'Nexa Beam AX3000 Wi-Fi 6 Router',
    priceCents: 7990,
    barcode: 'NX-BEAM-3000',
  },
  /** Not orderable: `out_of_stock`. */
  outOfStock: {
    code: '4100404',
    name: 'Orbis Arc 5 Console 1 TB',
    priceCents: 49900,
    barcode: '2900041004044',
  },
  /** Not orderable: `onlineAvailable` is false. */
  storeOnly: {
    code: '4100505',
    name: 'Helion Cinema 77″ 4K OLED Smart TV',
    priceCents: 279900,
    barcode: '2900041005058',
  },
  /** Top product with an old price, gallery, datasheet, related and alternative links. */
  flagship: {
    code: '4102387',
    name: 'Norvik AeroBook 14 OLED 16 GB / 512 GB',
    priceCents: 89900,
    barcode: '2900041023878',
  },
  /** No related or alternative links, and no datasheet. */
  withoutLinks: {
    code: '4100606',
    name: 'Thalia Breeze Kettle 1.7 L',
    priceCents: 3490,
    barcode: '2900041006062',
  },
} as const satisfies Record<string, KnownProduct>;
