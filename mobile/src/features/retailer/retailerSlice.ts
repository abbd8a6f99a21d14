import {createSlice} from '@reduxjs/toolkit';
import type {Retailer} from '@voltagora/domain';
import {retailerApi} from '../../services/retailerApi';

interface RetailerState {
  /** The last response, kept for offline use; null until the first one. */
  details: Retailer | null;
}

const initialState: RetailerState = {details: null};

export const retailerSlice = createSlice({
  name: 'retailer',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(
      retailerApi.endpoints.getRetailer.matchFulfilled,
      (_state, {payload}) => ({details: payload}),
    );
  },
  selectors: {selectRetailer: state => state.details},
});

export const {selectRetailer} = retailerSlice.selectors;
