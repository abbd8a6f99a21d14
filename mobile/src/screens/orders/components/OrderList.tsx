import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {OfflineNote} from '../../../components/OfflineNote';
import {OrdersPlaceholder} from '../../../components/order/OrdersPlaceholder';
import {widthStyles} from '../../../components/widthStyles';
import {selectOrders} from '../../../features/orders/ordersSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useRefreshControl} from '../../../hooks/useRefreshControl';
import {useRetryToast} from '../../../hooks/useRetryToast';
import {useListOrdersInfiniteQuery} from '../../../services/ordersApi';
import {PAGE_MARGIN} from '../../../theme';
import {OrderCard} from './OrderCard';

export function OrderList({userId}: {userId: string}): ReactNode {
  const navigation = useAppNavigation();
  const orders = useAppSelector(selectOrders);
  const query = useListOrdersInfiniteQuery(
    {userId},
    {refetchOnMountOrArgChange: true},
  );
  const refreshControl = useRefreshControl(query.refetch);
  useRetryToast(query);

  if (orders.length === 0) {
    return query.currentData ? (
      <EmptyState
        icon="package-variant-closed"
        title="No orders yet"
        message="When you order something, you can follow it here."
        action={{
          label: 'Browse',
          onPress: () => navigation.navigate('CatalogueTab'),
        }}
      />
    ) : (
      <OrdersPlaceholder query={query} />
    );
  }
  return (
    <>
      <OfflineNote
        message="Offline · Statuses may be out of date"
        style={styles.note}
      />
      <FlashList
        data={orders}
        keyExtractor={order => order.id}
        renderItem={({item}) => <OrderCard order={item} />}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{disabled: true}}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label="Show older orders"
              variant="secondary"
              isBusy={query.isFetching}
              onPress={query.fetchNextPage}
            />
          ) : null
        }
        contentContainerStyle={[widthStyles.readable, styles.content]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: PAGE_MARGIN, marginBottom: 8},
  content: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    paddingBottom: PAGE_MARGIN,
  },
});
