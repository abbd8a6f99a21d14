import type {OrderStatus} from '@voltagora/domain';
import {and, eq, gt, gte, lt} from 'drizzle-orm';
import {DateTime} from 'luxon';
import type {ServerContext} from '../../context';
import {calculateDayEnd, parseZonedTime} from '../../time';
import {
  ORDER_RECORD_FIELDS,
  toAdminOrder,
  type AdminOrder,
  type OrderRecord,
} from '../orders/queries';
import {orders, type StoredOrderLine} from '../orders/tables';
import {
  EXPORT_PAGE_SIZE,
  formatAmount,
  type CsvCell,
  type CsvExport,
} from './csvReply';

export interface OrderFilter {
  status?: OrderStatus;
  /** The first and last day, in the retailer's time zone. */
  from?: string;
  to?: string;
}

interface ExportedLine {
  order: AdminOrder;
  line: StoredOrderLine;
  localTime: string | null;
}

type CellFormatter = (source: ExportedLine) => CsvCell;

/** An order's amounts are on its first line only, so that a column's sum is correct. */
function createAmountFormatter(
  field: keyof AdminOrder & `${string}Cents`,
): CellFormatter {
  return ({order, line}) =>
    line === order.lines[0] ? formatAmount(order[field]) : null;
}

const ORDER_COLUMNS: Record<string, CellFormatter> = {
  number: ({order}) => order.number,
  created_at: ({localTime}) => localTime,
  status: ({order}) => order.status,
  product_code: ({line}) => line.code,
  product_name: ({line}) => line.name,
  qty: ({line}) => line.qty,
  unit_price: ({line}) => formatAmount(line.unitPriceCents),
  subtotal: createAmountFormatter('subtotalCents'),
  delivery_fee: createAmountFormatter('deliveryFeeCents'),
  cod_fee: createAmountFormatter('codFeeCents'),
  total: createAmountFormatter('totalCents'),
  customer_email: ({order}) => order.customerEmail,
  recipient_name: ({order}) => order.recipient.name,
  recipient_phone: ({order}) => order.recipient.phone,
  street: ({order}) => order.address.street,
  street_number: ({order}) => order.address.number,
  city: ({order}) => order.address.city,
  postcode: ({order}) => order.address.postcode,
  region: ({order}) => order.address.region,
  document_type: ({order}) => order.documentType,
  company_name: ({order}) => order.invoice?.companyName,
  tax_id: ({order}) => order.invoice?.taxId,
  tax_office: ({order}) => order.invoice?.taxOffice,
  activity: ({order}) => order.invoice?.activity,
  courier: ({order}) => order.courierName,
  tracking_number: ({order}) => order.trackingNumber,
};

function formatOrderRows(record: OrderRecord, zone: string): CsvCell[][] {
  const order = toAdminOrder(record);
  const localTime = DateTime.fromJSDate(record.row.createdAt, {zone}).toISO({
    precision: 'second',
  });
  return order.lines.map(line =>
    Object.values(ORDER_COLUMNS).map(formatCell =>
      formatCell({order, line, localTime}),
    ),
  );
}

async function* generatePages(
  {db, config: {retailerTimeZone: zone}}: ServerContext,
  {status, from, to}: OrderFilter,
): AsyncGenerator<CsvCell[][]> {
  const condition = and(
    status && eq(orders.status, status),
    from ? gte(orders.createdAt, parseZonedTime(from, zone)) : undefined,
    to ? lt(orders.createdAt, calculateDayEnd(to, zone)) : undefined,
  );

  function selectPage(previousSequenceNumber = 0): Promise<OrderRecord[]> {
    return db
      .select(ORDER_RECORD_FIELDS)
      .from(orders)
      .where(and(condition, gt(orders.sequenceNumber, previousSequenceNumber)))
      .orderBy(orders.sequenceNumber)
      .limit(EXPORT_PAGE_SIZE);
  }

  let page = await selectPage();
  while (page.length > 0) {
    yield page.flatMap(record => formatOrderRows(record, zone));
    page = await selectPage(page.at(-1)?.row.sequenceNumber);
  }
}

/** Lists one row for each order line, oldest order first. */
export function exportOrders(
  context: ServerContext,
  filter: OrderFilter,
): CsvExport {
  return {
    headers: Object.keys(ORDER_COLUMNS),
    pages: generatePages(context, filter),
  };
}
