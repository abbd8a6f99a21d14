import {normalizeBarcode} from '@voltagora/domain';
import type {Transaction} from '../../db/database';
import {findBarcodeOwners} from '../products/barcodes';
import {appendValue} from '../spreadsheets/multimap';
import type {ImportPlan, PlannedProduct} from './ImportPlan';

/** A barcode that the file gives to a product that does not have it yet. */
interface Claim {
  product: PlannedProduct;
  barcode: string;
}

/** Ensures that each barcode ends up on one product, whatever the order of the rows. */
export class BarcodeClaims {
  private readonly claimsByKey = new Map<string, Claim[]>();
  private readonly contestedClaims = new Set<Claim[]>();
  private readonly claimsByOwnerCode = new Map<string, Claim[]>();

  constructor(private readonly plan: ImportPlan) {}

  async addProducts(
    tx: Transaction,
    plannedProducts: readonly PlannedProduct[],
  ): Promise<void> {
    const claims = plannedProducts.flatMap(product =>
      (product.barcodes ?? []).map(barcode => ({product, barcode})),
    );
    const ownersByKey = await findBarcodeOwners(
      tx,
      claims.map(({barcode}) => barcode),
    );
    for (const claim of claims) {
      const key = normalizeBarcode(claim.barcode);
      const owner = ownersByKey.get(key);
      if (owner?.id === claim.product.id) {
        continue;
      }
      const keyClaims = appendValue(this.claimsByKey, key, claim);
      if (keyClaims.length > 1) {
        this.contestedClaims.add(keyClaims);
      }
      if (owner) {
        appendValue(this.claimsByOwnerCode, owner.code, claim);
        this.plan.barcodeReceiverIds.add(claim.product.id);
      }
    }
  }

  /** Call after every other check: a rejected row keeps its barcodes, which can reject more rows. */
  rejectConflicts(): void {
    this.rejectContestedClaims();
    this.rejectRetainedBarcodes();
  }

  private rejectContestedClaims(): void {
    const openClaimLists = [...this.contestedClaims].map(claims =>
      claims.filter(({product}) => !product.isRejected),
    );
    for (const claims of openClaimLists) {
      for (const {product, barcode} of claims) {
        const other = claims.find(claim => claim.product !== product);
        if (other) {
          const message = `is also the barcode of row ${other.product.row}`;
          this.plan.rejectProduct(product, 'barcodes', barcode, message);
        }
      }
    }
  }

  private rejectRetainedBarcodes(): void {
    const ownerCodes = [...this.claimsByOwnerCode.keys()];
    const codesByOwner = new Map(
      ownerCodes.map(code => [this.plan.findProduct(code), code]),
    );
    // The loop also visits the codes that it appends.
    for (const ownerCode of ownerCodes) {
      const owner = this.plan.findProduct(ownerCode);
      for (const {product, barcode} of this.claimsByOwnerCode.get(ownerCode) ??
        []) {
        if (!product.isRejected && !isBarcodeReleased(owner, barcode)) {
          const message = `belongs to the product with code ${ownerCode}`;
          this.plan.rejectProduct(product, 'barcodes', barcode, message);
          const rejectedCode = codesByOwner.get(product);
          if (rejectedCode !== undefined) {
            ownerCodes.push(rejectedCode);
          }
        }
      }
    }
  }
}

function isBarcodeReleased(
  owner: PlannedProduct | undefined,
  barcode: string,
): boolean {
  return (
    owner?.barcodes !== undefined &&
    !owner.isRejected &&
    !owner.barcodes.map(normalizeBarcode).includes(normalizeBarcode(barcode))
  );
}
