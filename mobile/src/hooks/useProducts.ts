import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {CatalogueReader, PricedProduct} from '../catalogue/types';
import {useServices} from '../context/ServicesContext';
import {selectIsOffline} from '../features/lifecycle/lifecycleSlice';
import {useAppSelector} from './useAppStore';
import {useCatalogueRead, type CatalogueRead} from './useCatalogue';

// Returns an array whose identity changes only with the contents of `ids`.
function useStableIds(ids: readonly string[]): readonly string[] {
  const [stableIds, setStableIds] = useState(ids);
  if (shallowEqual(ids, stableIds)) {
    return stableIds;
  }
  setStableIds(ids);
  return ids;
}

/** Reads `ids` from the local catalogue. Once `isLoading` is false, an absent id is not in the catalogue. */
export function useProducts(
  ids: readonly string[],
): CatalogueRead<ReadonlyMap<string, PricedProduct>> {
  const stableIds = useStableIds(ids);
  return useCatalogueRead(
    useCallback(
      async (catalogue: CatalogueReader) => {
        const products = await catalogue.getProducts(stableIds);
        return new Map(products.map(product => [product.id, product]));
      },
      [stableIds],
    ),
  );
}

/** Re-reads `ids` from the server while the screen is focused and online. Returns whether the first attempt is pending. */
export function useProductRefresh(ids: readonly string[]): boolean {
  const {catalogueSync, toasts} = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const stableIds = useStableIds(ids);
  const [settledIds, setSettledIds] = useState<readonly string[]>();
  const isEnabled = !isOffline && stableIds.length > 0;

  useFocusEffect(
    useCallback(() => {
      function refreshProducts(): void {
        void catalogueSync
          .refreshProducts(stableIds)
          .catch(error => toasts.showError(error, refreshProducts))
          .finally(() => setSettledIds(stableIds));
      }
      if (isEnabled) {
        refreshProducts();
      }
    }, [catalogueSync, isEnabled, stableIds, toasts]),
  );
  return isEnabled && settledIds !== stableIds;
}
