import {clear} from 'idb-keyval';
import {fileStore} from '../adapters/fileSystem';
import {localNotifications} from '../adapters/localNotifications';
import {applyConnectionType} from '../adapters/network';
import {keyValueStore, secretStore} from '../adapters/storage';
import {DEFAULT_DEVICE_STATE, type LaunchRequest} from './deviceState';
import {getDeviceState, updateDeviceState} from './deviceStore';

async function eraseAppData(): Promise<void> {
  await Promise.all([clear(keyValueStore), clear(fileStore)]);
  // Keychain items outlive an uninstall on iOS.
  if (getDeviceState().operatingSystem === 'android') {
    await clear(secretStore);
  }
  updateDeviceState({
    permissions: DEFAULT_DEVICE_STATE.permissions,
    notifications: [],
  });
}

/** Consumes the request that `launchApp` stored before the page reloaded. */
export async function prepareLaunch(): Promise<LaunchRequest> {
  const {pendingLaunch, appState, connectionType} = getDeviceState();
  updateDeviceState({
    pendingLaunch: {},
    appState: appState === 'closed' ? 'closed' : 'active',
  });
  if (pendingLaunch.isReinstall) {
    await eraseAppData();
  }
  if (pendingLaunch.notification) {
    localNotifications.pressMessage(pendingLaunch.notification);
  }
  await applyConnectionType(connectionType);
  return pendingLaunch;
}

function endProcess(): void {
  // Callers wait for the next page's controls.
  delete window.voltagoraDevice;
  window.location.reload();
}

export function launchApp(pendingLaunch: LaunchRequest = {}): void {
  updateDeviceState({appState: 'active', pendingLaunch});
  endProcess();
}

export function closeApp(): void {
  updateDeviceState({appState: 'closed'});
  endProcess();
}

// react-native-web derives AppState from the document's visibility.
function setVisibility(value: DocumentVisibilityState): void {
  Object.defineProperty(document, 'visibilityState', {
    value,
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

export function suspendApp(): void {
  if (getDeviceState().appState === 'active') {
    updateDeviceState({appState: 'background'});
    setVisibility('hidden');
  }
}

/** Launches a closed app with `request`; otherwise resumes the app and calls `onResume`. */
export function activateApp(
  request: LaunchRequest,
  onResume?: () => void,
): void {
  const {appState} = getDeviceState();
  if (appState === 'closed') {
    launchApp(request);
    return;
  }
  if (appState === 'background') {
    updateDeviceState({appState: 'active'});
    setVisibility('visible');
  }
  onResume?.();
}

export function pressNotification(messageId: string): void {
  const {notifications} = getDeviceState();
  const notification = notifications.find(({id}) => id === messageId);
  if (!notification) {
    throw new Error(`tray has no notification with messageId ${messageId}`);
  }
  updateDeviceState({
    notifications: notifications.filter(({id}) => id !== messageId),
  });
  activateApp({notification}, () =>
    localNotifications.pressMessage(notification),
  );
}
