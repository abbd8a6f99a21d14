import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {calculateOrderTotals, MAX_BASKET_LINE_COUNT} from '@voltagora/domain';
import {memo, useCallback, useDeferredValue, type ReactNode} from 'react';
import {LiveText} from '../../components/AppText';
import {ErrorState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ListSkeleton} from '../../components/Skeleton';
import {selectBasketItemCount} from '../../features/basket/basketSelectors';
import {basketSyncRequested} from '../../features/basket/basketSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useBasketItems, type BasketItemsRead} from '../../hooks/useBasketItems';
import {formatCount} from '../../utils/formatting';
import {BasketFooter} from './components/BasketFooter';
import {BasketList} from './components/BasketList';
import {EmptyBasket} from './components/EmptyBasket';

const BasketContent = memo(function BasketContentView({
  itemCount,
  items,
  hasFailed,
  retryRead,
}: BasketItemsRead & {itemCount: number}): ReactNode {
  const header = (
    <ScreenHeader title="Basket" leading={null}>
      {itemCount > 0 && (
        <LiveText variant="detail" color="textSecondary">
          {formatCount(itemCount, 'item')}
        </LiveText>
      )}
    </ScreenHeader>
  );
  if (itemCount === 0) {
    return (
      <Screen>
        {header}
        <EmptyBasket />
      </Screen>
    );
  }
  if (!items) {
    return (
      <Screen>
        {header}
        {hasFailed ? <ErrorState onRetry={retryRead} /> : <ListSkeleton />}
      </Screen>
    );
  }

  const chargedItems = items.filter(item => item.status !== 'unavailable');
  const totals =
    chargedItems.length > 0 ? calculateOrderTotals(chargedItems) : null;
  // A merge that the server refuses leaves more lines than one order can hold.
  const isOverLimit = items.length > MAX_BASKET_LINE_COUNT;
  const canCheckOut = !isOverLimit && chargedItems.length === items.length;
  return (
    <Screen footer={<BasketFooter totals={totals} canCheckOut={canCheckOut} />}>
      {header}
      <OfflineBanner />
      <BasketList items={items} totals={totals} isOverLimit={isOverLimit} />
    </Screen>
  );
});

export function BasketScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const itemCount = useAppSelector(selectBasketItemCount);
  const read = useBasketItems();
  // A covered basket redraws at low priority, so it does not delay Add to basket on another screen.
  const deferredItemCount = useDeferredValue(itemCount);
  const deferredItems = useDeferredValue(read.items);
  useFocusEffect(
    useCallback(() => {
      dispatch(basketSyncRequested());
    }, [dispatch]),
  );
  return (
    <BasketContent
      {...read}
      itemCount={isFocused ? itemCount : deferredItemCount}
      items={isFocused ? read.items : deferredItems}
    />
  );
}
