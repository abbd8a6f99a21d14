import {MAX_FAVOURITE_COUNT} from '@voltagora/domain';
import type {AppThunk} from '../../store';
import {
  favouriteAdded,
  favouriteRemoved,
  selectFavourites,
  selectIsFavourite,
} from './favouritesSlice';

export function toggleFavourite(productId: string): AppThunk {
  return (dispatch, getState, {toasts}) => {
    if (selectIsFavourite(getState(), productId)) {
      dispatch(favouriteRemoved(productId));
    } else if (selectFavourites(getState()).length < MAX_FAVOURITE_COUNT) {
      dispatch(favouriteAdded({productId, addedAt: new Date().toISOString()}));
    } else {
      toasts.showToast({
        type: 'error',
        message: `You can save up to ${MAX_FAVOURITE_COUNT} favourites. Remove one to add another.`,
      });
    }
  };
}
