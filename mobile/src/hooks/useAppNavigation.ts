import {useNavigation} from '@react-navigation/native';
import type {AppNavigation} from '../navigation/routes';

/** From a screen above the tabs, reach a tab with `popTo('Tabs', {screen})`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
