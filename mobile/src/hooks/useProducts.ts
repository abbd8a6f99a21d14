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

interface ProductRefresh {
  /** True until the first attempt, or a retry, has settled. */
  isPending: boolean;
  /** While true, an id that is absent locally can still exist on the server. */
  hasFailed: boolean;
  retryRefresh(): void;
}

/** Re-reads `ids` from the server while the screen is focused and online. */
export function useProductRefresh(ids: readonly string[]): ProductRefresh {
  const {catalogueSync, toasts} = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const stableIds = useStableIds(ids);
  const [outcome, setOutcome] = useState<{
    ids: readonly string[];
    hasFailed: boolean;
  }>();
  const isEnabled = !isOffline && stableIds.length > 0;

  const refreshProducts = useCallback(
    function runAttempt(): void {
      setOutcome(current => (current?.hasFailed ? undefined : current));
      catalogueSync.refreshProducts(stableIds).then(
        () => setOutcome({ids: stableIds, hasFailed: false}),
        (error: unknown) => {
          setOutcome({ids: stableIds, hasFailed: true});
          toasts.showError(error, runAttempt);
        },
      );
    },
    [catalogueSync, stableIds, toasts],
  );
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        refreshProducts();
      }
    }, [isEnabled, refreshProducts]),
  );
  const isSettled = outcome?.ids === stableIds;
  return {
    isPending: isEnabled && !isSettled,
    hasFailed: isEnabled && isSettled && outcome.hasFailed,
    retryRefresh: refreshProducts,
  };
}
