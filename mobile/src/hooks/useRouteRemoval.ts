import {CommonActions} from '@react-navigation/native';
import {useCallback} from 'react';
import type {RootStackParamList} from '../navigation/routes';
import {useAppNavigation} from './useAppNavigation';

/** For a screen above the tabs: returns a function that removes routes from any position in the stack. */
export function useRouteRemoval(): (
  names: readonly (keyof RootStackParamList)[],
) => void {
  const navigation = useAppNavigation();
  return useCallback(
    names =>
      navigation.dispatch(state => {
        const routes = state.routes.filter(
          route => !names.some(name => name === route.name),
        );
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      }),
    [navigation],
  );
}
