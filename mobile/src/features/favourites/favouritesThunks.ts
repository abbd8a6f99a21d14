import {MAX_FAVOURITE_COUNT} from '@voltagora/domain';
import type {AppThunk} from '../../store';
import {
  favouriteAdded,
  favouriteRemoved,
  selectFavouriteCount,
  selectIsFavourite,
  type SavedFavourite,
} from './favouritesSlice';

function addFavourite(favourite: SavedFavourite): AppThunk {
  return (dispatch, getState, {toasts}) => {
    if (selectFavouriteCount(getState()) < MAX_FAVOURITE_COUNT) {
      dispatch(favouriteAdded(favourite));
    } else {
      toasts.showToast({
        type: 'error',
        message: `You can save up to ${MAX_FAVOURITE_COUNT} favourites. Remove one to add another.`,
      });
    }
  };
}

export function toggleFavourite(productId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectIsFavourite(getState(), productId)) {
      dispatch(favouriteRemoved(productId));
    } else {
      dispatch(addFavourite({productId, addedAt: new Date().toISOString()}));
    }
  };
}

/** Removes `favourite`, and shows a toast that can undo it. */
export function removeFavourite(favourite: SavedFavourite): AppThunk {
  return (dispatch, _getState, {toasts}) => {
    dispatch(favouriteRemoved(favourite.productId));
    toasts.showToast({
      type: 'info',
      message: 'Removed from your favourites',
      action: {label: 'Undo', onPress: () => dispatch(addFavourite(favourite))},
    });
  };
}
