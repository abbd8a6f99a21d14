import {useMemo} from 'react';
import type {PricedProduct} from '../catalogue/types';
import {selectIsOffline} from '../features/lifecycle/lifecycleSlice';
import {selectPriceSamples} from '../features/priceHistory/priceHistorySlice';
import {
  buildPriceSeries,
  type PriceSeries,
} from '../features/priceHistory/priceSeries';
import {isTransientError} from '../services/apiError';
import {useGetPriceHistoryQuery} from '../services/priceHistoryApi';
import {useAppSelector} from './useAppStore';
import {useRetryToast} from './useRetryToast';

interface PriceHistory {
  /** Undefined until the history has been fetched once on this device. */
  series: PriceSeries | undefined;
  hasFailed: boolean;
  retryFetch(): void;
}

/** Returns the stored price history of `product`, and updates it while online. */
export function usePriceHistory({
  id: productId,
  effectivePrice: {priceCents},
}: PricedProduct): PriceHistory {
  const isOffline = useAppSelector(selectIsOffline);
  const samples = useAppSelector(state => selectPriceSamples(state, productId));
  const query = useGetPriceHistoryQuery(
    {productId, priceCents},
    {skip: isOffline},
  );
  useRetryToast({
    error: isTransientError(query.error) ? query.error : undefined,
    refetch: query.refetch,
  });
  return {
    series: useMemo(
      () => samples && buildPriceSeries(samples, priceCents, Date.now()),
      [priceCents, samples],
    ),
    hasFailed: query.isError,
    retryFetch: query.refetch,
  };
}
