import {entries, keys, update} from 'idb-keyval';
import {cameraState, injectBarcode} from '../adapters/BarcodeCamera';
import {accelerometer} from '../adapters/createBrowserPlatformServices';
import {fileStore} from '../adapters/fileSystem';
import {incomingUrls} from '../adapters/links';
import {applyConnectionType} from '../adapters/network';
import {keyValueStore, secretStore, storage} from '../adapters/storage';
import {
  activateApp,
  closeApp,
  launchApp,
  pressNotification,
  suspendApp,
} from './appLifecycle';
import type {DeviceControls} from './DeviceControls';
import {getDeviceState, updateDeviceState} from './deviceStore';

export function createDeviceControls(
  runBackgroundFetch: () => Promise<void>,
): DeviceControls {
  return {
    getState: getDeviceState,
    async updateState(patch) {
      updateDeviceState(patch);
      if (patch.connectionType) {
        await applyConnectionType(patch.connectionType);
      }
    },

    scanBarcode: injectBarcode,
    getCameraState: () => cameraState,
    shakeDevice(magnitudeG = 3.2) {
      accelerometer.emitSample({x: magnitudeG, y: 0, z: 0});
      accelerometer.emitSample({x: 0, y: 0, z: 1});
    },
    isAccelerometerOn: () => accelerometer.isRunning,

    openDeepLink: url => activateApp({url}, () => incomingUrls.emit(url)),
    pressNotification,
    runBackgroundFetch,
    suspendApp,
    resumeApp: () => activateApp({}),
    launchApp,
    closeApp,

    getStorageKeys: storage.getAllKeys,
    getStorageItem: storage.getItem,
    setStorageItem: storage.setItem,
    corruptStorageItem: key =>
      update<string>(
        key,
        (value = '') => value.slice(0, value.length / 2),
        keyValueStore,
      ),
    getSecrets: async () =>
      Object.fromEntries(await entries<string, string>(secretStore)),
    getFilePaths: () => keys<string>(fileStore),
  };
}
