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
      onReady={() => setIsReady(true)}>
      <RootNavigator />
    </NavigationContainer>
  );
}
