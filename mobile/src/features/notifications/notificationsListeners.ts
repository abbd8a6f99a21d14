import type {RootState, StartListening} from '../../store';
import {signedOut} from '../account/accountSlice';
import {selectIsDeviceTokenStale} from '../device/deviceSlice';
import {
  selectIsForeground,
  selectIsOffline,
  serverSyncRequested,
  stateRestored,
} from '../lifecycle/lifecycleSlice';
import {listenForChange} from '../lifecycle/listenForChange';
import {selectIsPushActive} from './notificationsSelectors';
import {
  checkPushPermission,
  drainMessageQueue,
  openMessage,
  receiveMessages,
} from './notificationsThunks';
import {runSilently} from '../lifecycle/runSilently';

function selectShouldConnect(state: RootState): boolean {
  return (
    selectIsPushActive(state) &&
    selectIsForeground(state) &&
    !selectIsOffline(state) &&
    !selectIsDeviceTokenStale(state)
  );
}

export function addNotificationsListeners(
  startListening: StartListening,
): void {
  startListening({
    actionCreator: stateRestored,
    effect: (_action, {dispatch, extra: {platform, pushGateway}}) => {
      pushGateway.onMessage(message =>
        dispatch(runSilently(receiveMessages([message]))),
      );
      platform.localNotifications.onPress(message =>
        dispatch(openMessage(message)),
      );
    },
  });

  listenForChange(
    startListening,
    selectShouldConnect,
    (shouldConnect, {extra: {pushGateway}}) =>
      shouldConnect ? pushGateway.register() : pushGateway.unregister(),
  );

  // The permission changes in system settings, while the app is in the background.
  listenForChange(
    startListening,
    selectIsForeground,
    (isForeground, {dispatch}) =>
      isForeground && dispatch(checkPushPermission()),
  );

  startListening({
    actionCreator: serverSyncRequested,
    effect: (_action, {dispatch}) => dispatch(runSilently(drainMessageQueue())),
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, {extra}) =>
      extra.platform.localNotifications.dismissAll(),
  });
}
