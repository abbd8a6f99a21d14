import type {OrderTotals} from '@voltagora/domain';
import {useState, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {OrderSummary} from '../../../components/order/OrderSummary';
import {UnavailableLinesBanner} from '../../../components/order/UnavailableLinesBanner';
import {widthStyles} from '../../../components/widthStyles';
import type {BasketItem} from '../../../hooks/useBasketItems';
import {ERROR_MESSAGES} from '../../../services/errorMessages';
import {BLOCK_GAP, PAGE_MARGIN} from '../../../theme';
import {BasketLineCard} from './BasketLineCard';
import {FreeDeliveryCard} from './FreeDeliveryCard';

interface BasketListProps {
  items: BasketItem[];
  /** Null when no line can be ordered. */
  totals: OrderTotals | null;
  isOverLimit: boolean;
}

// Sorts `items` by first appearance, so Undo returns a line to its position.
function useStableOrder(items: BasketItem[]): BasketItem[] {
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const ids = [...new Set([...seenIds, ...items.map(item => item.productId)])];
  if (ids.length > seenIds.length) {
    setSeenIds(ids);
  }
  const itemsById = new Map(items.map(item => [item.productId, item]));
  return ids.flatMap(id => itemsById.get(id) ?? []);
}

export function BasketList({
  items,
  totals,
  isOverLimit,
}: BasketListProps): ReactNode {
  // Not a FlashList, whose recycled row would keep the swipe position of a removed line.
  return (
    <FlatList
      data={useStableOrder(items)}
      keyExtractor={item => item.productId}
      renderItem={({item}) => <BasketLineCard {...item} />}
      initialNumToRender={6}
      windowSize={5}
      ListHeaderComponent={
        <View style={styles.header}>
          <UnavailableLinesBanner
            lines={items.filter(item => item.status === 'unavailable')}
          />
          {isOverLimit && (
            <Banner
              icon="alert-circle-outline"
              tone="danger"
              message={ERROR_MESSAGES.basket_limit_reached}
            />
          )}
          {totals && <FreeDeliveryCard subtotalCents={totals.subtotalCents} />}
        </View>
      }
      ListFooterComponent={totals && <OrderSummary totals={totals} />}
      contentContainerStyle={[widthStyles.readable, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: BLOCK_GAP},
  content: {gap: BLOCK_GAP, padding: PAGE_MARGIN, paddingTop: 4},
});
