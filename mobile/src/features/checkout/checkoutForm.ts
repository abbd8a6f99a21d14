import {
  addressSchema,
  contactSchema,
  invoiceDetailsSchema,
  type InvoiceDetails,
  type User,
} from '@voltagora/domain';
import {z} from 'zod';
import {EMPTY_ADDRESS} from '../account/addresses';

export const EMPTY_INVOICE_DETAILS: InvoiceDetails = {
  companyName: '',
  taxId: '',
  taxOffice: '',
  activity: '',
};

const deliverySchema = z.object({
  recipient: contactSchema,
  address: addressSchema,
});

export const checkoutFormSchema = z.discriminatedUnion('documentType', [
  deliverySchema.extend({
    documentType: z.literal('receipt'),
    // The form keeps typed invoice details, which a receipt neither validates nor sends.
    invoice: z.custom<InvoiceDetails>().transform(() => null),
  }),
  deliverySchema.extend({
    documentType: z.literal('invoice'),
    invoice: invoiceDetailsSchema,
  }),
]);
/** The form's values as typed. */
export type CheckoutDraft = z.input<typeof checkoutFormSchema>;
export type CheckoutDetails = z.output<typeof checkoutFormSchema>;

export function createCheckoutDraft(user: User): CheckoutDraft {
  return {
    recipient: {name: user.name, phone: user.phone},
    address: user.addresses[0] ?? EMPTY_ADDRESS,
    documentType: 'receipt',
    invoice: user.invoiceDetails ?? EMPTY_INVOICE_DETAILS,
  };
}
