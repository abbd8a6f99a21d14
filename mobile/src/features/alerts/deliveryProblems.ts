import type {AppThunk, RootState} from '../../store';
import {selectExpiredAccount} from '../account/accountSlice';
import {routeRequested} from '../lifecycle/lifecycleSlice';
import {selectIsPushActive} from '../notifications/notificationsSelectors';
import {setPushEnabled} from '../notifications/notificationsThunks';
import {selectSettings} from '../settings/settingsSlice';

interface DeliveryProblem {
  message: string;
  actionLabel: string;
  resolveProblem: AppThunk<unknown>;
}

const SESSION_EXPIRED: DeliveryProblem = {
  message: 'New alerts start once you sign in again.',
  actionLabel: 'Sign in',
  resolveProblem: dispatch =>
    dispatch(routeRequested({name: 'SignIn', params: undefined})),
};

const PUSH_DISABLED: DeliveryProblem = {
  message: 'No push will arrive while notifications are off.',
  actionLabel: 'Turn on',
  resolveProblem: setPushEnabled(true),
};

const PERMISSION_REFUSED: DeliveryProblem = {
  ...PUSH_DISABLED,
  message: 'No push will arrive until your phone allows notifications.',
};

/** Returns why a new alert cannot notify this device, or null when it can. */
export function selectDeliveryProblem(
  state: RootState,
): DeliveryProblem | null {
  if (selectExpiredAccount(state)) {
    return SESSION_EXPIRED;
  }
  if (selectIsPushActive(state)) {
    return null;
  }
  return selectSettings(state).pushEnabled ? PERMISSION_REFUSED : PUSH_DISABLED;
}
