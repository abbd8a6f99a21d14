import type {NetInfoState} from '@react-native-community/netinfo';
import type {ConnectionType} from '../../devicePorts';

export function convertToConnectionType(state: NetInfoState): ConnectionType {
  // Both fields are null until they are known.
  if (state.isConnected === false || state.isInternetReachable === false) {
    return 'offline';
  }
  // Android marks a hotspot's Wi-Fi as expensive. An unknown network counts as metered.
  const isUnmetered =
    state.type !== 'cellular' && state.details?.isConnectionExpensive === false;
  return isUnmetered ? 'wifi' : 'cellular';
}
