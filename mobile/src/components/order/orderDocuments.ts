import type {DocumentType, InvoiceDetails} from '@voltagora/domain';
import type {IconName} from '../Icon';

export const DOCUMENT_TYPES: Record<
  DocumentType,
  {title: string; icon: IconName}
> = {
  receipt: {title: 'Receipt', icon: 'receipt-text-outline'},
  invoice: {title: 'Invoice', icon: 'file-document-outline'},
};

export function formatInvoiceSummary({
  companyName,
  taxId,
}: InvoiceDetails): string {
  return `${companyName} · Tax ID ${taxId}`;
}
