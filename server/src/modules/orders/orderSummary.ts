import {
  formatAddress,
  formatPrice,
  type InvoiceDetails,
  type Order,
} from '@voltagora/domain';

// The wording that the e-mails and the PDF share.

export function listChargeRows(
  order: Order,
): [label: string, amount: string][] {
  return [
    ['Subtotal', formatPrice(order.subtotalCents)],
    ['Delivery', formatPrice(order.deliveryFeeCents)],
    ['Cash on delivery fee', formatPrice(order.codFeeCents)],
  ];
}

export function listDeliveryLines({recipient, address}: Order): string[] {
  return [
    recipient.name,
    formatAddress(address),
    address.region,
    recipient.phone,
  ];
}

export function listTaxLines({
  taxId,
  taxOffice,
}: Pick<InvoiceDetails, 'taxId' | 'taxOffice'>): string[] {
  return [`Tax ID: ${taxId}`, `Tax office: ${taxOffice}`];
}

export function listInvoiceLines(invoice: InvoiceDetails): string[] {
  return [invoice.companyName, invoice.activity, ...listTaxLines(invoice)];
}
