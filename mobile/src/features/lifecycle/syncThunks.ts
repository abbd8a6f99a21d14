import {ApiError} from '../../services/apiError';
import type {AppThunk} from '../../store';
import type {SyncStatus} from '../../sync/types';

/** Shows why a sync that ended with `status` did not complete. */
export function reportSyncProblem(status: SyncStatus): AppThunk {
  return (dispatch, _getState, {toasts}) => {
    switch ('reason' in status && status.reason) {
      case 'network':
        return toasts.showError(new ApiError('network_error'), () =>
          dispatch(syncCatalogueNow()),
        );
      case 'storage':
        return toasts.showToast({
          type: 'error',
          message:
            'Your phone’s storage is full. Free some space to update the catalogue.',
        });
      case 'offline':
        return toasts.showToast({
          type: 'info',
          message: 'You’re offline. The catalogue updates once you reconnect.',
        });
      case 'wifi_required':
        return toasts.showToast({
          type: 'info',
          message: 'The catalogue updates on Wi-Fi.',
          action: {
            label: 'Use mobile data',
            onPress: () => dispatch(syncCatalogueNow({allowMobileData: true})),
          },
        });
    }
  };
}

/** Runs a sync that the user asked for, and resolves with whether it completed. */
export function syncCatalogueNow(options?: {
  allowMobileData: boolean;
}): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {catalogueSync}) => {
    const status = await catalogueSync.runSync(options);
    dispatch(reportSyncProblem(status));
    return status.phase === 'idle';
  };
}
