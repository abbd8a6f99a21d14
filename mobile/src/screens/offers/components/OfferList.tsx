import {FlashList} from '@shopify/flash-list';
import type {WebOffer} from '@voltagora/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {ErrorState} from '../../../components/EmptyState';
import {gridStyles} from '../../../components/gridStyles';
import {ListSkeleton, SkeletonBlock} from '../../../components/Skeleton';
import {syncCatalogueNow} from '../../../features/lifecycle/syncThunks';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useWideColumnCount} from '../../../hooks/useColumnCount';
import {useProducts} from '../../../hooks/useProducts';
import {useRefreshControl} from '../../../hooks/useRefreshControl';
import {RADII} from '../../../theme';
import {OFFER_CARD_HEIGHT, OfferCard} from './OfferCard';

const PAGE_ROW_COUNT = 10;
const PAGES_AROUND = 2;
const VIEWABILITY_CONFIG = {minimumViewTime: 0};

interface OfferListProps {
  offers: readonly WebOffer[];
  newOffers: ReadonlySet<WebOffer>;
  nowMs: number;
}

/** Reads only the products around the scroll position, so its cost does not grow with `offers`. */
export function OfferList({
  offers,
  newOffers,
  nowMs,
}: OfferListProps): ReactNode {
  const dispatch = useAppDispatch();
  const columnCount = useWideColumnCount();
  const refreshControl = useRefreshControl(() => dispatch(syncCatalogueNow()));
  const [centreIndex, setCentreIndex] = useState(0);
  const pageSize = PAGE_ROW_COUNT * columnCount;
  const {
    data: productsById,
    hasFailed,
    retryRead,
  } = useProducts(
    offers
      .slice(
        Math.max(0, centreIndex - PAGES_AROUND * pageSize),
        centreIndex + PAGES_AROUND * pageSize,
      )
      .map(offer => offer.productId),
  );

  function renderOffer({item: offer}: {item: WebOffer}): ReactElement {
    const product = productsById?.get(offer.productId);
    return (
      <View style={gridStyles.cell}>
        {product ? (
          <OfferCard
            offer={offer}
            product={product}
            nowMs={nowMs}
            isNew={newOffers.has(offer)}
          />
        ) : (
          <SkeletonBlock height={OFFER_CARD_HEIGHT} borderRadius={RADII.card} />
        )}
      </View>
    );
  }

  if (!productsById) {
    return hasFailed ? <ErrorState onRetry={retryRead} /> : <ListSkeleton />;
  }
  return (
    <FlashList
      data={offers}
      keyExtractor={offer => offer.id}
      renderItem={renderOffer}
      numColumns={columnCount}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: true}}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems}) => {
        const index = viewableItems.at(-1)?.index;
        if (typeof index === 'number') {
          setCentreIndex(Math.round(index / pageSize) * pageSize);
        }
      }}
      contentContainerStyle={gridStyles.content}
    />
  );
}
