import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const MAX_COMPARED_COUNT = 4;
const MAX_RECENT_QUERY_COUNT = 10;
const MAX_RECENTLY_VIEWED_COUNT = 12;

interface BrowsingState {
  /** Newest first. */
  recentQueries: string[];
  /** Newest first. */
  recentlyViewedIds: string[];
  comparedIds: string[];
}

const initialState: BrowsingState = {
  recentQueries: [],
  recentlyViewedIds: [],
  comparedIds: [],
};

export const browsingSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    querySubmitted(state, {payload}: PayloadAction<string>) {
      const query = payload.trim().replace(/\s+/g, ' ');
      if (query !== '') {
        state.recentQueries = [
          query,
          ...state.recentQueries.filter(
            other => other.toLowerCase() !== query.toLowerCase(),
          ),
        ].slice(0, MAX_RECENT_QUERY_COUNT);
      }
    },
    recentQueriesCleared(state) {
      state.recentQueries = [];
    },
    productViewed(state, {payload: productId}: PayloadAction<string>) {
      state.recentlyViewedIds = [
        ...new Set([productId, ...state.recentlyViewedIds]),
      ].slice(0, MAX_RECENTLY_VIEWED_COUNT);
    },
    recentlyViewedCleared(state) {
      state.recentlyViewedIds = [];
    },
    comparisonChanged(state, {payload: productIds}: PayloadAction<string[]>) {
      state.comparedIds = productIds;
    },
  },
  selectors: {
    selectRecentQueries: state => state.recentQueries,
    selectRecentlyViewedIds: state => state.recentlyViewedIds,
    selectComparedIds: state => state.comparedIds,
  },
});

export const {
  querySubmitted,
  recentQueriesCleared,
  productViewed,
  recentlyViewedCleared,
  comparisonChanged,
} = browsingSlice.actions;
export const {selectRecentQueries, selectRecentlyViewedIds, selectComparedIds} =
  browsingSlice.selectors;
