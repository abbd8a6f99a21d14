import type {InvoiceDetails} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {FormField} from './FormField';

/** Edits `invoice` in the form of the nearest FormProvider. */
export function InvoiceFields({onSubmit}: {onSubmit?(): void}): ReactNode {
  const form = useFormContext<{invoice: InvoiceDetails}>();
  return (
    <>
      <FormField
        form={form}
        name="invoice.companyName"
        type="companyName"
        nextName="invoice.taxId"
      />
      <FormField
        form={form}
        name="invoice.taxId"
        type="taxId"
        nextName="invoice.taxOffice"
      />
      <FormField
        form={form}
        name="invoice.taxOffice"
        type="taxOffice"
        nextName="invoice.activity"
      />
      <FormField
        form={form}
        name="invoice.activity"
        type="activity"
        onSubmit={onSubmit}
      />
    </>
  );
}
