import {ApiError} from '../../services/apiError';
import type {AppThunk} from '../../store';

/** Runs `thunk`, whose work a later sync repeats, without a toast for its failure. Never rejects. */
export function runSilently(
  thunk: AppThunk<Promise<unknown>>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    try {
      await dispatch(thunk);
    } catch (error) {
      // The HTTP client has already reported an ApiError.
      if (!(error instanceof ApiError)) {
        platform.crashReporter.reportError(error);
      }
    }
  };
}
