import {isAnyOf} from '@reduxjs/toolkit';
import type {StartListening} from '../../store';
import {serverSyncRequested} from '../lifecycle/lifecycleSlice';
import {
  favouriteAdded,
  favouritesReplaced,
  productNamesRead,
  selectFavourites,
} from './favouritesSlice';

export function addFavouritesListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(favouriteAdded, favouritesReplaced, serverSyncRequested),
    effect: async (_action, {dispatch, getState, extra: {catalogue}}) => {
      const unnamedIds = selectFavourites(getState())
        .filter(item => item.name === undefined)
        .map(item => item.productId);
      if (unnamedIds.length > 0) {
        dispatch(productNamesRead(await catalogue.getProducts(unnamedIds)));
      }
    },
  });
}
