import type {Order} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {OfflineNote} from '../../components/OfflineNote';
import {OrderLoader} from '../../components/order/OrderLoader';
import {OrderSummary} from '../../components/order/OrderSummary';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {selectOrder} from '../../features/orders/ordersSelectors';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {ScreenProps} from '../../navigation/routes';
import {OrderActions} from './components/OrderActions';
import {OrderFacts} from './components/OrderFacts';
import {StatusPanel} from './components/StatusPanel';
import {StatusTimeline} from './components/StatusTimeline';

function OrderDetail({
  order,
  refetchOrder,
}: {
  order: Order;
  refetchOrder(): Promise<unknown>;
}): ReactNode {
  const refreshControl = useRefreshControl(refetchOrder);
  // The key returns the screen to its top, where a new status is shown.
  return (
    <ScreenScrollView key={order.status} refreshControl={refreshControl}>
      <OfflineNote message="Offline · The status may be out of date" />
      <StatusPanel order={order} />
      <StatusTimeline order={order} />
      <OrderSummary lines={order.lines} totals={order} />
      <OrderFacts order={order} />
      <OrderActions order={order} />
    </ScreenScrollView>
  );
}

export function OrderDetailScreen({
  route,
}: ScreenProps<'OrderDetail'>): ReactNode {
  const {orderId} = route.params;
  const orderNumber = useAppSelector(
    state => selectOrder(state, orderId)?.number,
  );
  return (
    <Screen>
      <ScreenHeader title={orderNumber ? `Order ${orderNumber}` : 'Order'} />
      <OrderLoader orderId={orderId}>
        {(order, refetchOrder) => (
          <OrderDetail order={order} refetchOrder={refetchOrder} />
        )}
      </OrderLoader>
    </Screen>
  );
}
