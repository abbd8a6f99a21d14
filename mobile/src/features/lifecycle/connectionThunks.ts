import type {AppThunk} from '../../store';
import {connectionChanged} from './lifecycleSlice';

export function refreshConnectionType(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    dispatch(connectionChanged(await platform.network.getConnectionType()));
  };
}
