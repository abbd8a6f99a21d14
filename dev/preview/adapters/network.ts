import type {ConnectionType} from '../../../mobile/src/platform';
import {FakeNetworkMonitor} from '../../fakes/fakeDevicePorts';
import {
  CONNECTION_COOKIE,
  DEVICE_ID_COOKIE,
  DISCONNECT_PATH,
} from '../../host/routes';

export const network = new FakeNetworkMonitor();

const deviceId = crypto.randomUUID();

/**
 * The preview host drops API traffic that carries the offline cookie, so requests, sockets
 * and images fail as on a phone, while the browser's HTTP cache serves images seen earlier.
 */
export async function applyConnectionType(
  connectionType: ConnectionType,
): Promise<void> {
  document.cookie = `${DEVICE_ID_COOKIE}=${deviceId}; SameSite=Strict`;
  document.cookie = `${CONNECTION_COOKIE}=${connectionType}; SameSite=Strict`;
  if (connectionType === 'offline') {
    await fetch(DISCONNECT_PATH, {method: 'POST'});
  }
  network.setConnectionType(connectionType);
}
