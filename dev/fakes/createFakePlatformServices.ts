import type {PlatformServices} from '../../mobile/src/platform';
import {
  FakeAccelerometer,
  FakeBackgroundTasks,
  FakeCrashReporter,
  FakeLinkOpener,
  FakeLocalNotifications,
  FakeLocationProvider,
  FakeNetworkMonitor,
  FakePermissions,
} from './fakeDevicePorts';
import {FakeFileSystem} from './FakeFileSystem';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakePushGateway} from './FakePushGateway';
import {FakeSecureStorage} from './FakeSecureStorage';

export interface FakePlatformServices extends PlatformServices {
  storage: FakeKeyValueStorage;
  secureStorage: FakeSecureStorage;
  fileSystem: FakeFileSystem;
  network: FakeNetworkMonitor;
  permissions: FakePermissions;
  accelerometer: FakeAccelerometer;
  location: FakeLocationProvider;
  localNotifications: FakeLocalNotifications;
  backgroundTasks: FakeBackgroundTasks;
  links: FakeLinkOpener;
  crashReporter: FakeCrashReporter;
  /** The instance that `createPushGateway` returns. */
  pushGateway: FakePushGateway;
}

/** To simulate a relaunch, pass the previous `storage` and `secureStorage` in `overrides`. */
export function createFakePlatformServices(
  overrides: Partial<FakePlatformServices> = {},
): FakePlatformServices {
  const pushGateway = overrides.pushGateway ?? new FakePushGateway();
  return {
    config: {
      apiUrl: 'http://api.invalid',
      appVersion: '1.0.0',
      operatingSystem: 'android',
    },
    storage: new FakeKeyValueStorage(),
    secureStorage: new FakeSecureStorage(),
    fileSystem: new FakeFileSystem(),
    network: new FakeNetworkMonitor(),
    permissions: new FakePermissions(),
    accelerometer: new FakeAccelerometer(),
    location: new FakeLocationProvider(),
    localNotifications: new FakeLocalNotifications(),
    backgroundTasks: new FakeBackgroundTasks(),
    links: new FakeLinkOpener(),
    crashReporter: new FakeCrashReporter(),
    pushGateway,
    createPushGateway: () => pushGateway,
    BarcodeCamera: () => null,
    MapView: null,
    HtmlView: () => null,
    PdfView: () => null,
    ...overrides,
  };
}
