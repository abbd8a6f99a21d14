import {
  canTransitionOrder,
  formatPrice,
  orderStatusSchema,
  type Order,
  type OrderStatus,
} from '@voltagora/domain';
import type {ReactElement} from 'react';
import {Button, Card, List} from './controls';
import {admin, usePolledList} from './serverAccess';

function loadOrders(): Promise<Order[]> {
  return admin.listOrders();
}

async function moveOrder(order: Order, status: OrderStatus): Promise<string> {
  const needsTrackingNumber =
    !order.trackingNumber && (status === 'shipped' || status === 'delivered');
  const trackingNumber = needsTrackingNumber ? `GR${Date.now()}` : undefined;
  await admin.setOrderStatus(order.id, status, trackingNumber);
  return `Order ${order.number} is ${status}.`;
}

export function OrdersCard(): ReactElement {
  const orders = usePolledList(loadOrders);
  return (
    <Card title="Orders" icon="truck-outline">
      <List emptyText="Orders placed in the app appear here.">
        {orders.map(order => (
          <li key={order.id}>
            <div className="order">
              <strong>{order.number}</strong>
              <p>{formatPrice(order.totalCents)}</p>
              <span data-status={order.status}>{order.status}</span>
            </div>
            <div className="row transitions">
              {orderStatusSchema.options
                .filter(status =>
                  canTransitionOrder('retailer', order.status, status),
                )
                .map(status => (
                  <Button key={status} onPress={() => moveOrder(order, status)}>
                    {status}
                  </Button>
                ))}
            </div>
          </li>
        ))}
      </List>
    </Card>
  );
}
