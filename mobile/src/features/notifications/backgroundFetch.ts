import type {AppThunk} from '../../store';
import {syncDevice} from '../device/deviceThunks';
import {connectionChanged, selectIsOffline} from '../lifecycle/lifecycleSlice';
import {selectIsPushActive} from './notificationsSelectors';
import {checkPushPermission, drainMessageQueue} from './notificationsThunks';
import {runSilently} from './runSilently';

/** Sends the changes made offline and displays the queued messages. With neither edits nor push, makes no request. */
export function runBackgroundFetch(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    // A suspended app receives no connection events.
    dispatch(connectionChanged(await platform.network.getConnectionType()));
    await dispatch(runSilently(checkPushPermission()));
    await dispatch(runSilently(syncDevice()));
    if (selectIsPushActive(getState()) && !selectIsOffline(getState())) {
      await dispatch(runSilently(drainMessageQueue()));
    }
  };
}
