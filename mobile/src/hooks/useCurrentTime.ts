import {useEffect, useState} from 'react';
import {selectIsForeground} from '../features/lifecycle/lifecycleSlice';
import {useAppSelector} from './useAppStore';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the epoch milliseconds, updated twice a minute and when the app resumes. */
export function useCurrentTime(): number {
  const isForeground = useAppSelector(selectIsForeground);
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!isForeground) {
      return;
    }
    setNowMs(Date.now());
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
  return nowMs;
}
