import type {PermissionStatus as SystemStatus} from 'react-native-permissions';
import type {PermissionStatus} from '../../devicePorts';

/** Returns the most permissive of `statuses`: approximate location alone counts as granted. */
export function mergePermissionStatuses(
  statuses: readonly SystemStatus[],
): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  if (statuses.includes('denied')) {
    return 'requestable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'unavailable';
}
