import {documentTypeSchema, type DocumentType} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {InvoiceFields} from '../../../components/form/InvoiceFields';
import {RadioRow, RowGroup} from '../../../components/ListRow';
import {DOCUMENT_TYPES} from '../../../components/order/orderDocuments';
import {SectionHeader} from '../../../components/SectionHeader';
import type {CheckoutDraft} from '../../../features/checkout/checkoutForm';

const SUBTITLES: Record<DocumentType, string> = {
  receipt: 'For a personal purchase',
  invoice: 'For a company or a freelancer',
};

export function DocumentStep(): ReactNode {
  const {control, clearErrors} = useFormContext<CheckoutDraft>();
  const {field} = useController({control, name: 'documentType'});
  return (
    <>
      <SectionHeader title="Receipt or invoice" />
      <RowGroup role="radiogroup">
        {documentTypeSchema.options.map(documentType => (
          <RadioRow
            key={documentType}
            {...DOCUMENT_TYPES[documentType]}
            subtitle={SUBTITLES[documentType]}
            isSelected={field.value === documentType}
            onPress={() => {
              field.onChange(documentType);
              clearErrors('invoice');
            }}
          />
        ))}
      </RowGroup>
      {field.value === 'invoice' && (
        <>
          <SectionHeader title="Invoice details" />
          <InvoiceFields />
        </>
      )}
    </>
  );
}
