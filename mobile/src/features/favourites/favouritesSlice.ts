import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Favourite, Product} from '@voltagora/domain';
import {mergeFavourites} from './mergeFavourites';

export interface SavedFavourite extends Favourite {
  /** Identifies the product once it has left the catalogue. */
  name?: string;
}

interface FavouritesState {
  /** Newest first. */
  items: SavedFavourite[];
}

const initialState: FavouritesState = {items: []};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouriteAdded(state, {payload}: PayloadAction<SavedFavourite>) {
      state.items = mergeFavourites(state.items, [payload]);
    },
    favouriteRemoved(state, {payload: productId}: PayloadAction<string>) {
      state.items = state.items.filter(item => item.productId !== productId);
    },
    /** Local to this device: the backup receives only single additions and removals. */
    favouritesCleared: () => initialState,
    /** Local to this device, like `favouritesCleared`. */
    favouritesReplaced(state, {payload}: PayloadAction<SavedFavourite[]>) {
      state.items = payload;
    },
    productNamesRead(
      state,
      {payload: products}: PayloadAction<Pick<Product, 'id' | 'name'>[]>,
    ) {
      const namesById = new Map(products.map(({id, name}) => [id, name]));
      for (const item of state.items) {
        item.name ??= namesById.get(item.productId);
      }
    },
  },
  selectors: {
    selectFavourites: state => state.items,
    selectFavouriteCount: state => state.items.length,
    selectIsFavourite: (state, productId: string) =>
      state.items.some(item => item.productId === productId),
  },
});

export const {
  favouriteAdded,
  favouriteRemoved,
  favouritesCleared,
  favouritesReplaced,
  productNamesRead,
} = favouritesSlice.actions;
export const {selectFavourites, selectFavouriteCount, selectIsFavourite} =
  favouritesSlice.selectors;
