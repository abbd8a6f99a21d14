import {
  calculateFreeDeliveryShortfall,
  calculateOrderTotals,
} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';
import {Banner} from '../../../components/Banner';
import {
  ListRow,
  RowGroup,
  type ListRowProps,
} from '../../../components/ListRow';
import {
  describeAddress,
  describeFreeDelivery,
  describeRecipient,
} from '../../../components/order/deliveryText';
import {
  DOCUMENT_TYPES,
  formatInvoiceSummary,
} from '../../../components/order/orderDocuments';
import type {SummaryLine} from '../../../components/order/OrderLineList';
import {OrderSummary} from '../../../components/order/OrderSummary';
import type {CheckoutDraft} from '../../../features/checkout/checkoutForm';
import {findInvalidField, type CheckoutStep} from '../checkoutSteps';

interface ReviewStepProps {
  lines: SummaryLine[];
  onEdit(step: CheckoutStep): void;
}

function describeInvalidStep(title: string): ListRowProps {
  return {
    title,
    subtitle: 'Something is missing or incorrect',
    icon: 'alert-circle-outline',
    tone: 'danger',
  };
}

export function ReviewStep({lines, onEdit}: ReviewStepProps): ReactNode {
  const {address, recipient, documentType, invoice} =
    useFormContext<CheckoutDraft>().getValues();
  const {errors} = useFormState<CheckoutDraft>();
  const totals = calculateOrderTotals(lines);
  const shortfallCents = calculateFreeDeliveryShortfall(totals.subtotalCents);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          title={describeAddress(address)}
          subtitle={describeRecipient(recipient)}
          {...(findInvalidField('Address', errors) &&
            describeInvalidStep('Delivery address'))}
          onPress={() => onEdit('Address')}
        />
        <ListRow
          {...DOCUMENT_TYPES[documentType]}
          subtitle={
            documentType === 'invoice'
              ? formatInvoiceSummary(invoice)
              : 'Document type'
          }
          {...(findInvalidField('Document', errors) &&
            describeInvalidStep('Invoice details'))}
          onPress={() => onEdit('Document')}
        />
        <ListRow
          icon="cash"
          title="Cash on delivery"
          subtitle="Pay the courier when it arrives"
          onPress={() => onEdit('Payment')}
        />
      </RowGroup>
      <OrderSummary lines={lines} totals={totals} />
      {shortfallCents > 0 && (
        <Banner
          icon="truck-fast-outline"
          message={describeFreeDelivery(shortfallCents)}
        />
      )}
    </>
  );
}
