import {isOrderable} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../../catalogue/types';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {ProductRow} from '../../../components/product/ProductRow';
import {SkeletonBlock} from '../../../components/Skeleton';
import {addToBasket} from '../../../features/basket/basketThunks';
import type {SavedFavourite} from '../../../features/favourites/favouritesSlice';
import {removeFavourite} from '../../../features/favourites/favouritesThunks';
import {selectIsOffline} from '../../../features/lifecycle/lifecycleSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useHasSynced} from '../../../hooks/useCatalogue';
import {RADII} from '../../../theme';

const UNKNOWN_NAME = 'Saved product';

function MissingProductRow({
  name,
  hasRefreshFailed,
  children,
}: {
  name: string | undefined;
  hasRefreshFailed: boolean;
  children: ReactNode;
}): ReactNode {
  const isUnreachable = useAppSelector(selectIsOffline) || hasRefreshFailed;
  const hasSynced = useHasSynced();
  // A restored favourite without a name can be newer than the last sync.
  const isDiscontinued = hasSynced && (name !== undefined || !isUnreachable);
  return (
    <Card padding={0} style={styles.card}>
      <View style={styles.content}>
        <IconTile
          icon={
            isDiscontinued
              ? 'package-variant-closed-remove'
              : 'cloud-off-outline'
          }
          tone="neutral"
          size={92}
        />
        <View style={styles.text}>
          <AppText variant="name" color="textSecondary" numberOfLines={3}>
            {name ?? UNKNOWN_NAME}
          </AppText>
          <Badge
            tone="neutral"
            label={isDiscontinued ? 'Discontinued' : 'Not downloaded yet'}
          />
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

interface FavouriteCardProps {
  favourite: SavedFavourite;
  product: PricedProduct | undefined;
  /** True while a missing `product` can still arrive. */
  isPending: boolean;
  hasRefreshFailed: boolean;
}

export function FavouriteCard({
  favourite,
  product,
  isPending,
  hasRefreshFailed,
}: FavouriteCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const removeButton = (
    <IconButton
      variant="plain"
      icon="trash-can-outline"
      label={`Remove ${product?.name ?? favourite.name ?? UNKNOWN_NAME}`}
      onPress={() => dispatch(removeFavourite(favourite))}
      style={styles.removeButton}
    />
  );
  if (!product) {
    return isPending ? (
      <SkeletonBlock height={114} borderRadius={RADII.card} />
    ) : (
      <MissingProductRow
        name={favourite.name}
        hasRefreshFailed={hasRefreshFailed}>
        {removeButton}
      </MissingProductRow>
    );
  }
  return (
    <ProductRow product={product}>
      {removeButton}
      {isOrderable(product) && (
        <IconButton
          icon="basket-plus-outline"
          color="primaryText"
          label={`Add ${product.name} to basket`}
          onPress={() => dispatch(addToBasket(product, 1))}
          style={styles.basketButton}
        />
      )}
    </ProductRow>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexDirection: 'row'},
  content: {flex: 1, flexDirection: 'row', gap: 12, margin: 10, marginRight: 0},
  text: {flex: 1, justifyContent: 'center', gap: 6},
  actions: {padding: 4},
  removeButton: {marginRight: 4},
  basketButton: {marginBottom: 6},
});
