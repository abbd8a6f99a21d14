import {memo, useEffect, type ReactNode} from 'react';
import {Deferred, SKELETON_DELAY_MS} from '../../components/Deferred';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {FavouriteButton} from '../../components/product/FavouriteButton';
import {ProductCarousel} from '../../components/product/ProductCarousel';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {widthStyles} from '../../components/widthStyles';
import {productViewed} from '../../features/browsing/browsingSlice';
import {selectIsOffline} from '../../features/lifecycle/lifecycleSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useProductRefresh, useProducts} from '../../hooks/useProducts';
import type {ScreenProps} from '../../navigation/routes';
import type {PricedProduct} from '../../catalogue/types';
import {AlertButton} from './components/AlertButton';
import {CompareButton, ComparisonBanner} from './components/ComparisonControls';
import {ProductDetailSkeleton} from './components/ProductDetailSkeleton';
import {ProductOverview} from './components/ProductOverview';
import {PurchaseBar} from './components/PurchaseBar';
import {ShareButton} from './components/ShareButton';
import {Specifications} from './components/Specifications';

function LinkedProducts({
  title,
  ids,
}: {
  title: string;
  ids: readonly string[];
}): ReactNode {
  const {data: productsById} = useProducts(ids);
  return (
    <ProductCarousel
      title={title}
      products={[...(productsById?.values() ?? [])]}
    />
  );
}

const ProductDetails = memo(function ProductDetailsView({
  product,
}: {
  product: PricedProduct;
}): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(productViewed(product.id));
  }, [dispatch, product.id]);
  return (
    <ScreenScrollView contentContainerStyle={widthStyles.full}>
      <ProductOverview product={product} />
      <Deferred>
        <Specifications product={product} />
        <LinkedProducts title="Related" ids={product.relatedIds} />
        <LinkedProducts title="Alternatives" ids={product.alternativeIds} />
      </Deferred>
    </ScreenScrollView>
  );
});

export function ProductDetailScreen({
  route,
  navigation,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const {productId} = route.params;
  const {
    data: productsById,
    isLoading,
    hasFailed,
    retryRead,
  } = useProducts([productId]);
  const refresh = useProductRefresh([productId]);
  const isOffline = useAppSelector(selectIsOffline);
  const product = productsById?.get(productId);

  function renderMissingState(): ReactNode {
    if (isLoading || refresh.isPending) {
      return (
        <Deferred delayMs={SKELETON_DELAY_MS}>
          <ProductDetailSkeleton />
        </Deferred>
      );
    }
    if (refresh.hasFailed) {
      return <ErrorState onRetry={refresh.retryRefresh} />;
    }
    return hasFailed ? (
      <ErrorState onRetry={retryRead} />
    ) : (
      <EmptyState
        icon="package-variant-remove"
        title="We can’t find this product"
        message={
          isOffline
            ? 'It isn’t in the catalogue on your phone. We’ll look again once you’re online.'
            : 'It may have been discontinued.'
        }
        action={{
          label: 'Browse the catalogue',
          onPress: () => navigation.popTo('Tabs', {screen: 'CatalogueTab'}),
        }}
      />
    );
  }

  return (
    <Screen
      footer={
        product && (
          <>
            <ComparisonBanner productId={productId} />
            <PurchaseBar product={product} />
          </>
        )
      }>
      <ScreenHeader>
        {product && (
          <>
            <ShareButton product={product} />
            <CompareButton productId={productId} />
            <AlertButton product={product} />
            <FavouriteButton product={product} placement="header" />
          </>
        )}
      </ScreenHeader>
      <OfflineBanner />
      {product ? <ProductDetails product={product} /> : renderMissingState()}
    </Screen>
  );
}
