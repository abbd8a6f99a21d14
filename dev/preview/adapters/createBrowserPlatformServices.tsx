import {lazy, Suspense, type ComponentType} from 'react';
import type {PlatformServices} from '../../../mobile/src/platform';
import {SocketPushGateway} from '../../../mobile/src/services/SocketPushGateway';
import {
  FakeAccelerometer,
  FakeBackgroundTasks,
} from '../../fakes/fakeDevicePorts';
import {API_PATH} from '../../host/routes';
import {appendToLog, getDeviceState} from '../device/deviceStore';
import {BarcodeCamera} from './BarcodeCamera';
import {fileSystem} from './fileSystem';
import {HtmlView} from './HtmlView';
import {createLinkOpener} from './links';
import {localNotifications} from './localNotifications';
import {network} from './network';
import {permissions} from './permissions';
import {secureStorage, storage} from './storage';

export const accelerometer = new FakeAccelerometer();

function createLazyView<Props extends object>(
  loadModule: () => Promise<{default: ComponentType<Props>}>,
): ComponentType<Props> {
  const View = lazy(loadModule);
  return props => (
    <Suspense>
      <View {...props} />
    </Suspense>
  );
}

export function createBrowserPlatformServices(
  initialUrl: string | null,
): PlatformServices {
  const {appVersion, operatingSystem, mapStatus} = getDeviceState();
  const apiUrl = window.location.origin + API_PATH;
  return {
    config: {apiUrl, appVersion, operatingSystem},
    storage,
    secureStorage,
    fileSystem,
    network,
    permissions,
    accelerometer,
    location: {
      async getCurrentPosition() {
        const {position, permissions: statuses} = getDeviceState();
        if (!position || statuses.location !== 'granted') {
          throw new Error('position is unavailable');
        }
        return position;
      },
    },
    localNotifications,
    backgroundTasks: new FakeBackgroundTasks(),
    links: createLinkOpener(initialUrl),
    crashReporter: {
      reportError: error =>
        appendToLog('crashReports', {
          type: 'error',
          message:
            error instanceof Error ? String(error) : JSON.stringify(error),
        }),
      reportFailedCall: call =>
        appendToLog('crashReports', {type: 'failed_call', ...call}),
    },
    createPushGateway: options => new SocketPushGateway(options),
    BarcodeCamera,
    MapView:
      mapStatus === 'no_key' ? null : createLazyView(() => import('./MapView')),
    HtmlView,
    PdfView: createLazyView(() => import('./PdfView')),
  };
}
