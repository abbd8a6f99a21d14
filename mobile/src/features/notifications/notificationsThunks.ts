import type {PushMessage} from '@voltagora/domain';
import type {RootRoute} from '../../navigation/routes';
import {UNTRACKED} from '../../services/baseApi';
import {deviceApi} from '../../services/deviceApi';
import type {AppThunk} from '../../store';
import {OFFERS_ROUTE} from '../../utils/deepLinks';
import {selectIsDeviceTokenStale} from '../device/deviceSlice';
import {routeRequested, selectIsForeground} from '../lifecycle/lifecycleSlice';
import {refreshOrders} from '../orders/ordersThunks';
import {settingsChanged} from '../settings/settingsSlice';
import {selectIsPushActive} from './notificationsSelectors';
import {
  messagesRead,
  messagesReceived,
  permissionChecked,
} from './notificationsSlice';
import {runSilently} from '../lifecycle/runSilently';

const {fetchMessages, acknowledgeMessages} = deviceApi.endpoints;

/** After a refusal the setting stays on, so push starts as soon as system settings permit it. */
export function setPushEnabled(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform: {permissions}, toasts}) => {
    if (isEnabled) {
      const status = await permissions.requestPermission('notifications');
      dispatch(permissionChecked(status === 'granted'));
      if (status !== 'granted') {
        toasts.showToast({
          type: 'error',
          message: 'Your phone doesn’t allow notifications from Voltagora.',
          action: {
            label: 'Open settings',
            onPress: () => permissions.openSystemSettings(),
          },
        });
      }
    }
    dispatch(settingsChanged({pushEnabled: isEnabled}));
  };
}

export function checkPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    const status = await platform.permissions.checkPermission('notifications');
    dispatch(permissionChecked(status === 'granted'));
  };
}

// Updates the stored data that `message` refers to.
function fetchSubject(
  message: PushMessage,
  allowMobileData: boolean,
): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, {catalogueSync}) => {
    switch (message.type) {
      case 'price_drop':
        return catalogueSync.refreshProducts([message.data.productId]);
      case 'order_status':
        // The system can end a background task during a token refresh. Resuming reads the orders.
        return selectIsForeground(getState()) && dispatch(refreshOrders());
      case 'new_offers':
      case 'newsletter':
        return catalogueSync.runSync({allowMobileData});
    }
  };
}

function getMessageRoute({type, data}: PushMessage): RootRoute {
  switch (type) {
    case 'price_drop':
      return {name: 'ProductDetail', params: {productId: data.productId}};
    case 'order_status':
      return {name: 'OrderDetail', params: {orderId: data.orderId}};
    case 'new_offers':
      return OFFERS_ROUTE;
    case 'newsletter':
      return {name: 'NewsletterIssue', params: {issueId: data.issueId}};
  }
}

/** Opens the subject of `message`, and fetches it on any network unless that needs the first full download. */
export function openMessage(message: PushMessage): AppThunk<Promise<void>> {
  return (dispatch, _getState, {catalogue}) => {
    const hasSynced = catalogue.getSnapshot().lastSyncAtMs !== null;
    dispatch(messagesRead([message.id]));
    dispatch(routeRequested(getMessageRoute(message)));
    return dispatch(runSilently(fetchSubject(message, hasSynced)));
  };
}

/** Stores and displays those of `messages` that are new, and then acknowledges all of them. */
export function receiveMessages(
  messages: readonly PushMessage[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushState, platform}) => {
    if (messages.length === 0 || selectIsDeviceTokenStale(getState())) {
      return;
    }
    const receivedIds = new Set(getState().notifications.receivedIds);
    const newMessages = messages.filter(({id}) => !receivedIds.has(id));
    if (newMessages.length > 0) {
      dispatch(messagesReceived(newMessages));
    }
    for (const message of newMessages) {
      // Not awaited: a catalogue write can wait on a timer, which Android pauses in the background.
      void dispatch(runSilently(fetchSubject(message, false)));
      if (selectIsPushActive(getState())) {
        await platform.localNotifications
          .displayMessage(message)
          .catch(error => platform.crashReporter.reportError(error));
      }
    }
    await flushState();
    const messageIds = messages.map(({id}) => id);
    await dispatch(
      acknowledgeMessages.initiate(messageIds, UNTRACKED),
    ).unwrap();
  };
}

/** Receives the messages that the server queued while the device was unreachable. */
export function drainMessageQueue(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {deviceTokens}) => {
    const token = await deviceTokens.getToken();
    const {notifications} = await dispatch(
      fetchMessages.initiate(undefined, UNTRACKED),
    ).unwrap();
    // After a sign-out during the request, the messages belong to the previous account.
    if (token === (await deviceTokens.getToken())) {
      await dispatch(receiveMessages(notifications));
    }
  };
}
