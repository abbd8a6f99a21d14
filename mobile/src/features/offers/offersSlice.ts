import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {WebOffer} from '@voltagora/domain';

/** Bounds the stored ids. An offer beyond this many newer ones is never marked as new. */
export const MAX_SEEN_OFFER_COUNT = 10_000;

interface OffersState {
  seenIds: string[];
}

const initialState: OffersState = {seenIds: []};

export const offersSlice = createSlice({
  name: 'offers',
  initialState,
  reducers: {
    /** The payload lists every running offer, newest first, so the ids of ended offers are dropped. */
    offersSeen(state, {payload: offerIds}: PayloadAction<string[]>) {
      state.seenIds = offerIds.slice(0, MAX_SEEN_OFFER_COUNT);
    },
  },
  selectors: {
    selectSeenOfferIds: createSelector(
      [(state: OffersState) => state.seenIds],
      (seenIds): ReadonlySet<string> => new Set(seenIds),
    ),
  },
});

export const {offersSeen} = offersSlice.actions;
export const {selectSeenOfferIds} = offersSlice.selectors;

/** `offers` is newest first. */
export function listNewOffers(
  offers: readonly WebOffer[],
  seenIds: ReadonlySet<string>,
): WebOffer[] {
  return offers
    .slice(0, MAX_SEEN_OFFER_COUNT)
    .filter(({id}) => !seenIds.has(id));
}
