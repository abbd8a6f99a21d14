import {orderStatusSchema} from '@voltagora/domain';
import type {z} from 'zod';
import type {adminOrderSchema} from '../../modules/orders/schemas';
import {defineParameter, type CommandGroup} from '../command';
import {formatRecord, formatTable} from '../output';
import {createNameResolver, parseEnumValue} from '../values';
import {defineExportCommand} from './exportCommand';
import {formatNextPageHint, PAGE_PARAMETERS, type Page} from './paging';

type AdminOrder = z.input<typeof adminOrderSchema>;

const STATUS_NAMES = orderStatusSchema.options.join(', ');

const identifier = defineParameter('<number>', 'id', 'the order number or id');
const statusFilter = defineParameter(
  '--status <status>',
  'status',
  STATUS_NAMES,
  parseEnumValue,
);
const shipmentParameters = [
  defineParameter(
    '--tracking-number <number>',
    'trackingNumber',
    "the courier's number; shipping needs it",
  ),
  defineParameter(
    '--courier <name>',
    'courierId',
    'a courier other than the default one',
    createNameResolver('couriers'),
  ),
];

function formatOrderList(page: Page & {orders: AdminOrder[]}): string {
  const rows = page.orders.map(order => ({
    ...order,
    recipient: order.recipient.name,
    city: order.address.city,
  }));
  return (
    formatTable(rows, [
      'number',
      'createdAt',
      'status',
      'recipient',
      'city',
      'documentType',
      'total',
    ]) + formatNextPageHint(page)
  );
}

function formatOrder({lines, statusHistory, ...order}: AdminOrder): string {
  return [
    formatRecord(order),
    formatTable(lines, ['code', 'name', 'qty', 'unitPrice']),
    formatTable(statusHistory, ['status', 'at']),
  ].join('\n');
}

function formatShipment(order: AdminOrder): string {
  return formatTable(
    [order],
    ['number', 'status', 'courierName', 'trackingNumber', 'trackingUrl'],
  );
}

export const orderCommands: CommandGroup = {
  name: 'orders',
  description: 'list, fulfil and export orders',
  commands: [
    {
      name: 'list',
      description: 'list orders, newest first',
      route: 'GET /admin/orders',
      parameters: [statusFilter, ...PAGE_PARAMETERS],
      formatResult: formatOrderList,
    },
    {
      name: 'show',
      description: 'show an order',
      route: 'GET /admin/orders/:id',
      parameters: [identifier],
      formatResult: formatOrder,
    },
    {
      name: 'status',
      description:
        'move an order forward or cancel it, and notify the customer',
      route: 'POST /admin/orders/:id/status',
      parameters: [
        identifier,
        defineParameter('<status>', 'status', STATUS_NAMES, parseEnumValue),
        ...shipmentParameters,
      ],
      formatResult: formatShipment,
    },
    {
      name: 'tracking',
      description: 'correct the tracking number or courier',
      route: 'PUT /admin/orders/:id/tracking',
      parameters: [identifier, ...shipmentParameters],
      requiredFields: ['trackingNumber'],
      formatResult: formatShipment,
    },
    defineExportCommand('orders', [
      statusFilter,
      defineParameter('--from <yyyy-mm-dd>', 'from', 'the first day'),
      defineParameter('--to <yyyy-mm-dd>', 'to', 'the last day'),
    ]),
  ],
};
