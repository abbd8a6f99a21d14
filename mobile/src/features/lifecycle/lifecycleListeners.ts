import type {StartListening} from '../../store';
import {selectSettings} from '../settings/settingsSlice';
import {refreshConnectionType} from './connectionThunks';
import {
  selectConnectionType,
  selectIsForeground,
  selectIsOffline,
  serverSyncRequested,
  stateRestored,
} from './lifecycleSlice';
import {listenForChange} from './listenForChange';
import {reportSyncProblem} from './syncThunks';

export function addLifecycleListeners(startListening: StartListening): void {
  listenForChange(
    startListening,
    state => selectIsForeground(state) && !selectIsOffline(state),
    (isReachable, {dispatch}) => isReachable && dispatch(serverSyncRequested()),
  );

  listenForChange(
    startListening,
    selectIsForeground,
    (isForeground, {dispatch, extra}) =>
      isForeground ? dispatch(refreshConnectionType()) : extra.flushState(),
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
    effect: (_action, {dispatch, extra: {catalogueSync}}) => {
      // Automatic retries repeat a failure, which is reported once until a sync completes.
      let isFailureReported = false;
      catalogueSync.subscribe(() => {
        const status = catalogueSync.getStatus();
        if (status.phase === 'idle') {
          isFailureReported = false;
        } else if (status.phase === 'failed' && !isFailureReported) {
          isFailureReported = true;
          dispatch(reportSyncProblem(status));
        }
      });
    },
  });
}
