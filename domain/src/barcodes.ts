const GTIN_LENGTH = 14;

/** Returns the comparison key of a product `code`: trimmed and upper-cased. */
export function normalizeProductCode(code: string): string {
  return code.trim().toUpperCase();
}

/**
 * Returns the comparison key of `barcode`. A code of 8 to 14 digits, ignoring spaces and
 * hyphens, is padded to 14, so that UPC-A equals its EAN-13 form.
 */
export function normalizeBarcode(barcode: string): string {
  const digits = barcode.replace(/[\s-]/g, '');
  return /^\d{8,14}$/.test(digits)
    ? digits.padStart(GTIN_LENGTH, '0')
    : normalizeProductCode(barcode);
}
