import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {ErrorState} from '../../../components/EmptyState';
import {gridStyles} from '../../../components/gridStyles';
import {ListSkeleton} from '../../../components/Skeleton';
import type {SavedFavourite} from '../../../features/favourites/favouritesSlice';
import {useWideColumnCount} from '../../../hooks/useColumnCount';
import {useProductRefresh, useProducts} from '../../../hooks/useProducts';
import {FavouriteCard} from './FavouriteCard';

export function FavouriteList({
  favourites,
}: {
  favourites: readonly SavedFavourite[];
}): ReactNode {
  const columnCount = useWideColumnCount();
  const productIds = favourites.map(item => item.productId);
  const {
    data: productsById,
    isLoading,
    hasFailed,
    retryRead,
  } = useProducts(productIds);
  // Fixed, so that a removal does not request the other products again.
  const [initialIds] = useState(productIds);
  const refresh = useProductRefresh(initialIds);

  if (hasFailed) {
    return <ErrorState onRetry={retryRead} />;
  }
  return productsById ? (
    <FlashList
      data={favourites}
      keyExtractor={item => item.productId}
      renderItem={({item}) => (
        <View style={gridStyles.cell}>
          <FavouriteCard
            favourite={item}
            product={productsById.get(item.productId)}
            isPending={refresh.isPending || isLoading}
            hasRefreshFailed={refresh.hasFailed}
          />
        </View>
      )}
      numColumns={columnCount}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={gridStyles.content}
    />
  ) : (
    <ListSkeleton />
  );
}
