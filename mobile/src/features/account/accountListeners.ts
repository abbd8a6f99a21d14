import type {AppListenerApi, StartListening} from '../../store';
import {
  routeRequested,
  serverSyncRequested,
  stateRestored,
} from '../lifecycle/lifecycleSlice';
import {listenForChange} from '../lifecycle/listenForChange';
import {selectSettings} from '../settings/settingsSlice';
import {selectUser, sessionExpired, sessionRestored} from './accountSlice';
import {fetchAccount, runAccountTask, updateAccount} from './accountThunks';

async function restoreSession({
  dispatch,
  getState,
  extra: {sessionTokens},
}: AppListenerApi): Promise<void> {
  sessionTokens.onExpired(() => {
    dispatch(sessionExpired());
    dispatch(routeRequested({name: 'SignIn', params: undefined}));
  });
  const user = selectUser(getState());
  if (user && selectSettings(getState()).autoSignIn) {
    sessionTokens.restoreSession(user.id);
    dispatch(sessionRestored(user));
  } else if (user) {
    dispatch(sessionExpired());
    await sessionTokens.endSession();
  }
}

/** Must be added first: other listeners of `stateRestored` rely on the restored session. */
export function addAccountListeners(startListening: StartListening): void {
  startListening({
    actionCreator: stateRestored,
    effect: (_action, listenerApi) => restoreSession(listenerApi),
  });

  startListening({
    actionCreator: serverSyncRequested,
    effect: async (_action, {dispatch, extra}) => {
      await Promise.all([
        extra.revocations.sendRevocations(),
        dispatch(runAccountTask(() => dispatch(fetchAccount()))),
      ]);
    },
  });

  listenForChange(
    startListening,
    state => selectSettings(state).autoSignIn,
    async (autoSignIn, {dispatch, extra}) => {
      await extra.sessionTokens.setPersistent(autoSignIn);
      await dispatch(
        runAccountTask(() => dispatch(updateAccount({autoSignIn}))),
      );
    },
  );
}
