import type {ReactNode} from 'react';
import {BasketScreen} from '../../screens/basket/BasketScreen';
import {TabStack, TabStackNavigator} from '../TabStack';

export function BasketStack(): ReactNode {
  return (
    <TabStackNavigator initialRouteName="Basket">
      <TabStack.Screen name="Basket" component={BasketScreen} />
    </TabStackNavigator>
  );
}
