import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';
import type {Permissions} from '../devicePorts';
import {mergePermissionStatuses} from './conversions/permissionStatus';

const {ANDROID, IOS} = PERMISSIONS;

const SYSTEM_PERMISSIONS: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE]}
    : {
        camera: [ANDROID.CAMERA],
        // Android 12 and later ignore a request for the fine permission alone.
        location: [
          ANDROID.ACCESS_FINE_LOCATION,
          ANDROID.ACCESS_COARSE_LOCATION,
        ],
      };

/** On Android only a request can report `blocked`; a check then reports `requestable`. */
export const permissions: Permissions = {
  checkPermission: async name =>
    mergePermissionStatuses(
      name === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(SYSTEM_PERMISSIONS[name])),
    ),
  requestPermission: async name =>
    mergePermissionStatuses(
      name === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(SYSTEM_PERMISSIONS[name])),
    ),
  openSystemSettings: () => openSettings('application'),
};
