import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {hasVisibleOverlay} from '../components/overlayQueue';
import {usePlatform} from '../context/ServicesContext';
import {selectIsForeground} from '../features/lifecycle/lifecycleSlice';
import {createShakeDetector} from '../features/offers/shakeDetector';
import {drawRequested} from '../features/offers/shakerSlice';
import {selectSettings} from '../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import type {RootStackParamList} from './routes';

// Any other route in the root stack, such as Checkout or Sign In, is a task that a shake must not interrupt.
const INTERRUPTIBLE_ROUTES: ReadonlySet<string> = new Set<
  keyof RootStackParamList
>(['Tabs', 'ProductDetail', 'Shaker']);

/** Opens the Shaker with a new offer on each shake. The sensor runs only in the foreground. */
export function useShakeNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
): void {
  const {accelerometer} = usePlatform();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(
    state => selectSettings(state).shakeEnabled && selectIsForeground(state),
  );

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const detectShake = createShakeDetector();
    function canInterrupt(): boolean {
      const state = navigation.isReady()
        ? navigation.getRootState()
        : undefined;
      return (
        state !== undefined &&
        !hasVisibleOverlay() &&
        state.routes.every(({name}) => INTERRUPTIBLE_ROUTES.has(name))
      );
    }
    return accelerometer.subscribe(sample => {
      if (detectShake(sample, Date.now()) && canInterrupt()) {
        dispatch(drawRequested());
        navigation.navigate('Shaker', undefined, {pop: true});
      }
    });
  }, [accelerometer, dispatch, isEnabled, navigation]);
}
