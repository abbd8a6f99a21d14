import {createSlice} from '@reduxjs/toolkit';
import {priceHistoryApi} from '../../services/priceHistoryApi';
import type {PriceSample} from './priceSeries';

// Together, these limits keep the stored slice under 350 KB.
const MAX_HISTORY_COUNT = 300;
const MAX_TOTAL_SAMPLE_COUNT = 12_000;
/** Allows a price change in every hour of the period. */
const MAX_SAMPLES_PER_HISTORY = 2200;

interface StoredHistory {
  productId: string;
  samples: PriceSample[];
}

interface PriceHistoryState {
  /** Most recently fetched first. */
  histories: StoredHistory[];
}

const initialState: PriceHistoryState = {histories: []};

function limitHistories(histories: StoredHistory[]): StoredHistory[] {
  let sampleCount = 0;
  return histories.slice(0, MAX_HISTORY_COUNT).filter(({samples}) => {
    sampleCount += samples.length;
    return sampleCount <= MAX_TOTAL_SAMPLE_COUNT;
  });
}

export const priceHistorySlice = createSlice({
  name: 'priceHistory',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(
      priceHistoryApi.endpoints.getPriceHistory.matchFulfilled,
      (state, {meta, payload}) => {
        const {productId} = meta.arg.originalArgs;
        const samples = payload.points
          .slice(-MAX_SAMPLES_PER_HISTORY)
          .map(({at, priceCents}): PriceSample => [Date.parse(at), priceCents]);
        state.histories = limitHistories([
          {productId, samples},
          ...state.histories.filter(history => history.productId !== productId),
        ]);
      },
    );
  },
  selectors: {
    selectPriceSamples: (state, productId: string) =>
      state.histories.find(history => history.productId === productId)?.samples,
  },
});

export const {selectPriceSamples} = priceHistorySlice.selectors;
