import type {ReactNode} from 'react';
import {TabStackNavigator} from '../TabStack';

export function CatalogueStack(): ReactNode {
  return <TabStackNavigator initialRouteName="Categories" />;
}
