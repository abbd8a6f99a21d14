import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {PlatformServices} from '..';
import {accelerometer} from './accelerometer';
import {backgroundTasks} from './backgroundTasks';
import {createCrashReporter} from './crashReporter';
import {fileSystem} from './fileSystem';
import {links} from './links';
import {localNotifications} from './localNotifications';
import {location} from './location';
import {createNetworkMonitor} from './networkMonitor';
import {permissions} from './permissions';
import {secureStorage} from './secureStorage';
import {AndroidPdfView} from './views/AndroidPdfView';
import {BarcodeCamera} from './views/BarcodeCamera';
import {GoogleMapView} from './views/GoogleMapView';
import {HtmlView} from './views/HtmlView';
import {IosPdfView} from './views/IosPdfView';

export {registerHeadlessTask} from './backgroundTasks';
export {registerNotificationHandlers} from './localNotifications';

export interface NativePlatformConfig {
  apiUrl: string;
  appVersion: string;
  mapsApiKey: string | undefined;
  sentryDsn: string | undefined;
  /** Passed in because services/ is a higher layer. */
  createPushGateway: PlatformServices['createPushGateway'];
}

export function createNativePlatformServices(
  config: NativePlatformConfig,
): PlatformServices {
  const crashReporter = createCrashReporter(config.sentryDsn);
  const apiUrl = config.apiUrl.replace(/\/+$/, '');
  const isIos = Platform.OS === 'ios';
  return {
    config: {
      apiUrl,
      appVersion: config.appVersion,
      operatingSystem: isIos ? 'ios' : 'android',
    },
    // Only a named instance writes a batch atomically on both platforms.
    storage: createAsyncStorage('voltagora'),
    secureStorage,
    fileSystem,
    network: createNetworkMonitor(apiUrl),
    permissions,
    accelerometer,
    location,
    localNotifications,
    backgroundTasks,
    links,
    crashReporter,
    createPushGateway: config.createPushGateway,
    BarcodeCamera,
    // Mounting the map without a key is a native crash.
    MapView: config.mapsApiKey ? GoogleMapView : null,
    HtmlView,
    PdfView: isIos ? IosPdfView : AndroidPdfView,
  };
}
