import type {ReactNode} from 'react';
import {AccountScreen} from '../../screens/account/AccountScreen';
import {ContactScreen} from '../../screens/contact/ContactScreen';
import {InfoScreen} from '../../screens/info/InfoScreen';
import {MoreScreen} from '../../screens/more/MoreScreen';
import {OrdersScreen} from '../../screens/orders/OrdersScreen';
import {StoresScreen} from '../../screens/stores/StoresScreen';
import {TabStack, TabStackNavigator} from '../TabStack';

export function MoreStack(): ReactNode {
  return (
    <TabStackNavigator initialRouteName="More">
      <TabStack.Screen name="More" component={MoreScreen} />
      <TabStack.Screen name="Account" component={AccountScreen} />
      <TabStack.Screen name="Orders" component={OrdersScreen} />
      <TabStack.Screen name="Stores" component={StoresScreen} />
      <TabStack.Screen name="Contact" component={ContactScreen} />
      <TabStack.Screen name="Info" component={InfoScreen} />
    </TabStackNavigator>
  );
}
