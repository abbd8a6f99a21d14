import {
  formatPrice,
  idSchema,
  orderStatusSchema,
  type Order,
  type OrderStatus,
  type Retailer,
} from '@voltagora/domain';
import {z} from 'zod';
import {defineJob} from '../../jobs/job';
import {
  createAmountTable,
  createButton,
  createPanel,
  createParagraph,
  type MailBlock,
} from '../../mail/blocks';
import {renderMail} from '../../mail/layout';
import {getRetailer} from '../retailer/service';
import {
  listChargeRows,
  listDeliveryLines,
  listInvoiceLines,
} from './orderSummary';
import {getOrderRecord, toOrder} from './queries';
import {describeOrderStatus} from './statusMessages';

function createTrackingBlocks({
  courierName,
  trackingNumber,
  trackingUrl,
}: Order): MailBlock[] {
  const lines = [trackingNumber, courierName].filter(line => line !== null);
  return [
    createPanel('Tracking number', lines),
    ...(trackingUrl ? [createButton('Track shipment', trackingUrl)] : []),
  ];
}

function createDetailBlocks(order: Order, status: OrderStatus): MailBlock[] {
  const itemRows = order.lines.map((line): [string, string] => [
    `${line.qty} × ${line.name}`,
    formatPrice(line.qty * line.unitPriceCents),
  ]);
  if (status === 'cancelled') {
    return [
      createPanel(
        'Cancelled items',
        itemRows.map(([label]) => label),
      ),
    ];
  }
  return [
    ...(status === 'shipped' ? createTrackingBlocks(order) : []),
    createAmountTable({
      itemRows,
      chargeRows: listChargeRows(order),
      totalRow: ['Total, including VAT', formatPrice(order.totalCents)],
    }),
    createPanel('Delivery address', listDeliveryLines(order)),
    ...(order.invoice
      ? [createPanel('Invoice to', listInvoiceLines(order.invoice))]
      : []),
  ];
}

function formatFooter({contact}: Retailer): string {
  const help = contact
    ? ` Questions? Call ${contact.phone} or write to ${contact.email}.`
    : '';
  return `You can follow your order in the Voltagora app, under Orders.${help}`;
}

/** Describes the payload's `status`, which the order may have left by the time that the job runs. */
export const sendOrderMailJob = defineJob({
  name: 'sendOrderMail',
  payloadSchema: z.object({orderId: idSchema, status: orderStatusSchema}),
  async run({db, mailer}, {orderId, status}) {
    const {row, customerEmail} = await getOrderRecord(db, {reference: orderId});
    if (customerEmail === null) {
      return;
    }
    const order = toOrder(row);
    const {title, body} = describeOrderStatus(order, status);
    await mailer.sendMail(
      renderMail({
        to: customerEmail,
        subject: title,
        heading: title,
        blocks: [createParagraph(body), ...createDetailBlocks(order, status)],
        footer: formatFooter(await getRetailer(db)),
      }),
    );
  },
});
