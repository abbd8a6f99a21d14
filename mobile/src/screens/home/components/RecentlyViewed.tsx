import type {ReactNode} from 'react';
import {ProductCarousel} from '../../../components/product/ProductCarousel';
import {TextButton} from '../../../components/TextButton';
import {
  recentlyViewedCleared,
  selectRecentlyViewedIds,
} from '../../../features/browsing/browsingSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useProducts} from '../../../hooks/useProducts';

export function RecentlyViewed(): ReactNode {
  const dispatch = useAppDispatch();
  const {data: productsById} = useProducts(
    useAppSelector(selectRecentlyViewedIds),
  );
  return (
    <ProductCarousel
      title="Recently Viewed"
      products={[...(productsById?.values() ?? [])]}
      action={
        <TextButton
          label="Clear"
          aria-label="Clear recently viewed"
          onPress={() => dispatch(recentlyViewedCleared())}
        />
      }
    />
  );
}
