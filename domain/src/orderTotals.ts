const DELIVERY_FEE_CENTS = 300;
export const FREE_DELIVERY_THRESHOLD_CENTS = 5000;
export const COD_FEE_CENTS = 200;

export interface OrderTotals {
  subtotalCents: number;
  deliveryFeeCents: number;
  codFeeCents: number;
  totalCents: number;
}

/** Returns the cents that `subtotalCents` lacks for free delivery, or 0. */
export function calculateFreeDeliveryShortfall(subtotalCents: number): number {
  return Math.max(0, FREE_DELIVERY_THRESHOLD_CENTS - subtotalCents);
}

export function calculateOrderTotals(
  lines: readonly {qty: number; unitPriceCents: number}[],
): OrderTotals {
  const subtotalCents = lines.reduce(
    (sum, line) => sum + line.qty * line.unitPriceCents,
    0,
  );
  const deliveryFeeCents =
    calculateFreeDeliveryShortfall(subtotalCents) > 0 ? DELIVERY_FEE_CENTS : 0;
  return {
    subtotalCents,
    deliveryFeeCents,
    codFeeCents: COD_FEE_CENTS,
    totalCents: subtotalCents + deliveryFeeCents + COD_FEE_CENTS,
  };
}

/** Returns the VAT contained in `grossCents`, rounded to the nearest cent. */
export function calculateIncludedVat(
  grossCents: number,
  vatRatePercent: number,
): number {
  return Math.round((grossCents * vatRatePercent) / (100 + vatRatePercent));
}
