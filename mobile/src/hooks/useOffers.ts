import type {WebOffer} from '@voltagora/domain';
import {useMemo} from 'react';
import type {CatalogueReader} from '../catalogue/types';
import {
  listNewOffers,
  selectSeenOfferIds,
} from '../features/offers/offersSlice';
import {useAppSelector} from './useAppStore';
import {useCatalogueRead, type CatalogueRead} from './useCatalogue';

function readOffers(catalogue: CatalogueReader): Promise<readonly WebOffer[]> {
  return catalogue.getOffers();
}

/** Reads the offers that set their product's price, newest first. */
export function useOffers(): CatalogueRead<readonly WebOffer[]> {
  return useCatalogueRead(readOffers);
}

/** Returns the number of offers that have arrived since the Offers screen was last open. */
export function useNewOfferCount(): number {
  const {data: offers} = useOffers();
  const seenIds = useAppSelector(selectSeenOfferIds);
  return useMemo(
    () => listNewOffers(offers ?? [], seenIds).length,
    [offers, seenIds],
  );
}
