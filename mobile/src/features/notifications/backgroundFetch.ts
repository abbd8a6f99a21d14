import type {AppThunk} from '../../store';
import {syncDevice} from '../device/deviceThunks';
import {refreshConnectionType} from '../lifecycle/connectionThunks';
import {selectIsOffline} from '../lifecycle/lifecycleSlice';
import {selectIsPushActive} from './notificationsSelectors';
import {checkPushPermission, drainMessageQueue} from './notificationsThunks';
import {runSilently} from '../lifecycle/runSilently';

/** Sends the changes made offline and displays the queued messages. With neither edits nor push, makes no request. */
export function runBackgroundFetch(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(refreshConnectionType());
    await dispatch(runSilently(checkPushPermission()));
    await dispatch(runSilently(syncDevice()));
    if (selectIsPushActive(getState()) && !selectIsOffline(getState())) {
      await dispatch(runSilently(drainMessageQueue()));
    }
  };
}
