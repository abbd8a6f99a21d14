import NetInfo from '@react-native-community/netinfo';
import type {ConnectionType, NetworkMonitor} from '../devicePorts';
import {convertToConnectionType} from './conversions/connectionType';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // iOS polls this URL in place of a Google host; Android uses the system's own check.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A 5xx response proves a working network, although the server is unhealthy.
    reachabilityTest: async ({status}) => status === 204 || status >= 500,
  });
  return {
    // NetInfo.fetch would return the state of the last event.
    getConnectionType: async () =>
      convertToConnectionType(await NetInfo.refresh()),
    subscribe(listener) {
      let previousType: ConnectionType | undefined;
      return NetInfo.addEventListener(state => {
        const connectionType = convertToConnectionType(state);
        if (connectionType !== previousType) {
          previousType = connectionType;
          listener(connectionType);
        }
      });
    },
  };
}
