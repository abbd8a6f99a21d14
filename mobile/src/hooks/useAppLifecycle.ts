import {useEffect} from 'react';
import {AppState, type AppStateStatus} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {foregroundChanged} from '../features/lifecycle/lifecycleSlice';
import {useAppDispatch} from './useAppStore';

/** Starts the work that runs only while the app has a user interface, unlike a headless task. */
export function useAppLifecycle(runBackgroundTask: () => Promise<void>): void {
  const {catalogueSync, platform} = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => catalogueSync.startSchedule(), [catalogueSync]);

  useEffect(() => {
    // `inactive` is an interruption, such as a permission prompt, and counts as foreground.
    function reportAppState(status: AppStateStatus): void {
      dispatch(foregroundChanged(status !== 'background'));
    }
    reportAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportAppState);
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    platform.backgroundTasks
      .schedulePeriodicTask(runBackgroundTask)
      .catch(error => platform.crashReporter.reportError(error));
  }, [platform, runBackgroundTask]);
}
