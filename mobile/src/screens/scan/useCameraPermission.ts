import {useEffect, useRef, useState} from 'react';
import {usePlatform} from '../../context/ServicesContext';
import type {PermissionStatus} from '../../platform';

/**
 * Returns the camera permission, or null until it is known. Prompts once, and checks
 * again whenever `isActive` becomes true, as on a return from system settings.
 */
export function useCameraPermission(
  isActive: boolean,
): PermissionStatus | null {
  const {permissions} = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    async function resolveStatus(): Promise<PermissionStatus> {
      const currentStatus = await permissions.checkPermission('camera');
      if (currentStatus !== 'requestable' || hasPromptedRef.current) {
        return currentStatus;
      }
      hasPromptedRef.current = true;
      return permissions.requestPermission('camera');
    }
    if (isActive) {
      resolveStatus().then(setStatus, () => setStatus('unavailable'));
    }
  }, [isActive, permissions]);

  return status;
}
