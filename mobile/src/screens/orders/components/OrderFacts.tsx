import {formatPrice, isOrderDocumentReady, type Order} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {
  describeAddress,
  describeRecipient,
} from '../../../components/order/deliveryText';
import {
  DOCUMENT_TYPES,
  formatInvoiceSummary,
} from '../../../components/order/orderDocuments';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

function describePayment({status, totalCents, courierName}: Order): string {
  switch (status) {
    case 'cancelled':
      return 'Nothing to pay';
    case 'delivered':
      return 'Paid to the courier';
    default:
      return `Pay ${courierName ?? 'the courier'} ${formatPrice(totalCents)} when it arrives`;
  }
}

function describeDocument({status}: Order): string {
  if (isOrderDocumentReady(status)) {
    return 'Open as PDF';
  }
  return status === 'cancelled' ? 'Not issued' : 'Ready once your order ships';
}

/** The delivery address, the payment and the receipt or invoice of `order`. */
export function OrderFacts({order}: {order: Order}): ReactNode {
  const navigation = useAppNavigation();
  const {address, recipient, invoice} = order;
  return (
    <RowGroup>
      <ListRow
        icon="map-marker-outline"
        title={describeAddress(address)}
        subtitle={describeRecipient(recipient)}
      />
      <ListRow
        icon="cash"
        title="Cash on delivery"
        subtitle={describePayment(order)}
      />
      <ListRow
        {...DOCUMENT_TYPES[order.documentType]}
        subtitle={[
          invoice && formatInvoiceSummary(invoice),
          describeDocument(order),
        ]
          .filter(Boolean)
          .join('\n')}
        onPress={
          isOrderDocumentReady(order.status)
            ? () => navigation.navigate('OrderDocument', {orderId: order.id})
            : undefined
        }
      />
    </RowGroup>
  );
}
