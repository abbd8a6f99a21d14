import {ApiError} from '../../services/apiError';
import type {StartListening} from '../../store';
import {selectSettings} from '../settings/settingsSlice';
import {
  selectConnectionType,
  selectIsForeground,
  selectIsOffline,
  serverSyncRequested,
  stateRestored,
} from './lifecycleSlice';
import {listenForChange} from './listenForChange';

export function addLifecycleListeners(startListening: StartListening): void {
  listenForChange(
    startListening,
    state => selectIsForeground(state) && !selectIsOffline(state),
    (isReachable, {dispatch}) => isReachable && dispatch(serverSyncRequested()),
  );

  listenForChange(
    startListening,
    selectIsForeground,
    (isForeground, {extra}) => isForeground || extra.flushState(),
  );

  startListening({
    predicate: (_action, state, previousState) =>
      selectConnectionType(state) !== selectConnectionType(previousState) ||
      selectIsForeground(state) !== selectIsForeground(previousState) ||
      selectSettings(state) !== selectSettings(previousState),
    effect: (_action, {extra}) => extra.catalogueSync.checkSchedule(),
  });

  startListening({
    actionCreator: stateRestored,
    effect: (_action, {extra: {catalogueSync, toasts}}) => {
      // Automatic retries repeat a failure; the toast returns only after a success or a manual retry.
      let isFailureReported = false;
      catalogueSync.subscribe(() => {
        const status = catalogueSync.getStatus();
        if (status.phase === 'idle') {
          isFailureReported = false;
        }
        if (status.phase !== 'failed' || isFailureReported) {
          return;
        }
        isFailureReported = true;
        if (status.reason === 'storage') {
          toasts.showToast({
            type: 'error',
            message:
              'Your phone’s storage is full. Free some space to update the catalogue.',
          });
        } else {
          toasts.showError(new ApiError('network_error'), () => {
            isFailureReported = false;
            return catalogueSync.runSync();
          });
        }
      });
    },
  });
}
