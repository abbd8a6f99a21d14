import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../context/ServicesContext';
import {selectIsOffline} from '../features/lifecycle/lifecycleSlice';
import {useAppSelector} from './useAppStore';

/** Shows the retry toast when the RTK Query hook result `query` fails, unless the device is known to be offline. */
export function useRetryToast(query: {
  error?: unknown;
  refetch(): unknown;
}): void {
  const {toasts} = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const {error, refetch} = query;
  const shouldReport = useEffectEvent(() => !isOffline);

  useEffect(() => {
    // `refetch` throws once its component has unmounted.
    let isActive = true;
    if (error && shouldReport()) {
      toasts.showError(error, () => isActive && refetch());
    }
    return () => {
      isActive = false;
    };
  }, [error, refetch, toasts]);
}
