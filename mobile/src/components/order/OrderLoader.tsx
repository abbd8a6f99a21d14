import {skipToken} from '@reduxjs/toolkit/query';
import type {Order} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {selectUserId} from '../../features/account/accountSlice';
import {selectOrder} from '../../features/orders/ordersSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRetryToast} from '../../hooks/useRetryToast';
import {hasErrorCode} from '../../services/apiError';
import {useGetOrderQuery} from '../../services/ordersApi';
import {EmptyState} from '../EmptyState';
import {SignInPrompt} from '../SignInPrompt';
import {OrdersPlaceholder} from './OrdersPlaceholder';

interface OrderLoaderProps {
  orderId: string;
  children(order: Order, refetchOrder: () => Promise<unknown>): ReactNode;
}

/** A screen body that renders the stored order at once and re-reads it, or says why it cannot be shown. */
export function OrderLoader({orderId, children}: OrderLoaderProps): ReactNode {
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectUserId);
  const order = useAppSelector(state => selectOrder(state, orderId));
  const query = useGetOrderQuery(userId ? {userId, orderId} : skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const isMissing = hasErrorCode(query.error, 'not_found');
  useRetryToast({
    error: isMissing ? undefined : query.error,
    refetch: query.refetch,
  });

  if (!userId) {
    return (
      <SignInPrompt
        title="Sign in to see this order"
        message="Use the account that you ordered with."
      />
    );
  }
  if (isMissing) {
    return (
      <EmptyState
        icon="package-variant-remove"
        title="Order not found"
        message="It may belong to another account."
        action={{
          label: 'See your orders',
          onPress: () =>
            navigation.popTo('Tabs', {
              screen: 'MoreTab',
              params: {screen: 'Orders', initial: false, pop: true},
            }),
        }}
      />
    );
  }
  return order ? (
    children(order, query.refetch)
  ) : (
    <OrdersPlaceholder query={query} />
  );
}
