import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_FAVOURITE_COUNT, type Favourite} from '@voltagora/domain';

interface FavouritesState {
  /** Newest first. */
  items: Favourite[];
}

const initialState: FavouritesState = {items: []};

function hasFavourite(state: FavouritesState, productId: string): boolean {
  return state.items.some(item => item.productId === productId);
}

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteAdded(state, {payload}: PayloadAction<Favourite>) {
      if (
        state.items.length < MAX_FAVOURITE_COUNT &&
        !hasFavourite(state, payload.productId)
      ) {
        state.items.unshift(payload);
      }
    },
    favouriteRemoved(state, {payload: productId}: PayloadAction<string>) {
      state.items = state.items.filter(item => item.productId !== productId);
    },
    favouritesCleared(state) {
      state.items = [];
    },
  },
  selectors: {
    selectFavourites: state => state.items,
    selectIsFavourite: hasFavourite,
  },
});

export const {favouriteAdded, favouriteRemoved, favouritesCleared} =
  favouritesSlice.actions;
export const {selectFavourites, selectIsFavourite} = favouritesSlice.selectors;
