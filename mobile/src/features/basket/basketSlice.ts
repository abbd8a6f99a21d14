import {createSlice} from '@reduxjs/toolkit';
import type {BasketLine} from '@voltagora/domain';

interface BasketState {
  guestLines: BasketLine[];
}

const initialState: BasketState = {guestLines: []};

export const basketSlice = createSlice({
  name: 'basket',
  initialState,
  reducers: {
    basketCleared(state) {
      state.guestLines = [];
    },
  },
  selectors: {
    selectBasketItemCount: state =>
      state.guestLines.reduce((count, line) => count + line.qty, 0),
  },
});

export const {basketCleared} = basketSlice.actions;
export const {selectBasketItemCount} = basketSlice.selectors;
