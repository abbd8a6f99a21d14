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
      <TabStack.Screen name="Account" getComponent={() => AccountScreen} />
      <TabStack.Screen name="Orders" getComponent={() => OrdersScreen} />
      <TabStack.Screen name="Stores" getComponent={() => StoresScreen} />
      <TabStack.Screen name="Contact" getComponent={() => ContactScreen} />
      <TabStack.Screen name="Info" getComponent={() => InfoScreen} />
    </TabStackNavigator>
  );
}
