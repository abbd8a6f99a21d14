import {
  addressSchema,
  contactSchema,
  invoiceDetailsSchema,
  type Address,
  type User,
} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {z} from 'zod';
import {AddressFields} from '../../../components/form/AddressFields';
import {FormField} from '../../../components/form/FormField';
import {FormSheet} from '../../../components/form/FormSheet';
import {InvoiceFields} from '../../../components/form/InvoiceFields';
import {useValidatedForm} from '../../../components/form/useValidatedForm';
import {
  reviseAccount,
  updateAccount,
} from '../../../features/account/accountThunks';
import {
  EMPTY_ADDRESS,
  prependAddress,
  removeAddress,
} from '../../../features/account/addresses';
import {EMPTY_INVOICE_DETAILS} from '../../../features/checkout/checkoutForm';
import {useAppDispatch} from '../../../hooks/useAppStore';

export interface AccountSheetProps {
  user: User;
  isVisible: boolean;
  onClose(): void;
}

const addressFormSchema = z.object({address: addressSchema});
const invoiceFormSchema = z.object({invoice: invoiceDetailsSchema});

export function ContactSheet({
  user: {name, phone},
  ...sheetProps
}: AccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const form = useValidatedForm(contactSchema, {name, phone});
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="Your details"
      successMessage="Details saved"
      onSubmit={contact => dispatch(updateAccount(contact))}>
      {submitForm => (
        <>
          <FormField form={form} name="name" type="name" nextName="phone" />
          <FormField
            form={form}
            name="phone"
            type="phone"
            onSubmit={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}

/** Adds an address, or replaces `address`. */
export function AddressSheet({
  address,
  ...sheetProps
}: Omit<AccountSheetProps, 'user'> & {address?: Address}): ReactNode {
  const dispatch = useAppDispatch();
  const form = useValidatedForm(addressFormSchema, {
    address: address ?? EMPTY_ADDRESS,
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={address ? 'Edit address' : 'New address'}
      successMessage="Address saved"
      onSubmit={values =>
        dispatch(
          reviseAccount(({addresses}) => ({
            addresses: prependAddress(
              address ? removeAddress(addresses, address) : addresses,
              values.address,
            ),
          })),
        )
      }>
      {submitForm => <AddressFields onSubmit={submitForm} />}
    </FormSheet>
  );
}

export function InvoiceSheet({
  user,
  ...sheetProps
}: AccountSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const form = useValidatedForm(invoiceFormSchema, {
    invoice: user.invoiceDetails ?? EMPTY_INVOICE_DETAILS,
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="Invoice details"
      successMessage="Invoice details saved"
      onSubmit={({invoice}) =>
        dispatch(updateAccount({invoiceDetails: invoice}))
      }>
      {submitForm => <InvoiceFields onSubmit={submitForm} />}
    </FormSheet>
  );
}
