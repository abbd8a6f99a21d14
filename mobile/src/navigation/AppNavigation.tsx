import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {shallowEqual} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {
  routeOpened,
  selectRequestedRoute,
} from '../features/lifecycle/lifecycleSlice';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import {RootNavigator} from './RootNavigator';
import type {RootRoute, RootStackParamList} from './routes';
import {useShakeNavigation} from './useShakeNavigation';

function createRouteAction(
  {name, params}: RootRoute,
  currentRoute: {name: string; params?: object} | undefined,
): NavigationAction {
  if (name === 'Tabs') {
    return StackActions.popTo(name, params);
  }
  const isCurrent =
    currentRoute?.name === name &&
    (params === undefined || shallowEqual(currentRoute.params, params));
  return isCurrent
    ? CommonActions.navigate(name, params, {merge: true})
    : StackActions.push(name, params);
}

/** Hosts the navigators, and opens the routes that deep links and features request. */
export function AppNavigation(): ReactNode {
  const {colors, isDark} = useTheme();
  const {toasts} = useServices();
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const requestedRoute = useAppSelector(selectRequestedRoute);
  useShakeNavigation(navigationRef);

  useEffect(() => {
    if (isReady && requestedRoute) {
      dispatch(routeOpened());
      navigationRef.dispatch(
        createRouteAction(requestedRoute, navigationRef.getCurrentRoute()),
      );
    }
  }, [dispatch, isReady, navigationRef, requestedRoute]);

  // An action such as View basket or Undo belongs to the screen that offered it. Errors stay.
  function dismissActionToast(): void {
    const toast = toasts.getCurrentToast();
    if (toast?.action && toast.type !== 'error') {
      toasts.dismissToast(toast);
    }
  }

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onStateChange={dismissActionToast}
      onReady={() => setIsReady(true)}>
      <RootNavigator />
    </NavigationContainer>
  );
}
