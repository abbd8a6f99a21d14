import type {AppThunk} from '../../store';
import {routeRequested} from '../lifecycle/lifecycleSlice';
import {
  comparisonChanged,
  MAX_COMPARED_COUNT,
  selectComparedIds,
} from './browsingSlice';

export function toggleComparison(productId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {catalogue, toasts}) => {
    const storedIds = selectComparedIds(getState());
    if (storedIds.includes(productId)) {
      dispatch(comparisonChanged(storedIds.filter(id => id !== productId)));
      return;
    }
    // A discontinued product does not count towards the limit.
    const otherIds = (await catalogue.getProducts(storedIds)).map(
      product => product.id,
    );
    const action = {
      label: 'Compare',
      onPress: () =>
        dispatch(routeRequested({name: 'Compare', params: undefined})),
    };
    if (otherIds.length >= MAX_COMPARED_COUNT) {
      toasts.showToast({
        type: 'error',
        message: `You can compare up to ${MAX_COMPARED_COUNT} products. Remove one first.`,
        action,
      });
    } else {
      dispatch(comparisonChanged([...otherIds, productId]));
    }
  };
}
