import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {BasketStack} from './basket/BasketStack';
import {CatalogueStack} from './catalogue/CatalogueStack';
import {HomeStack} from './home/HomeStack';
import {MoreStack} from './more/MoreStack';
import type {TabParamList} from './routes';
import {ScanStack} from './scan/ScanStack';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="HomeTab" component={HomeStack} />
      <Tabs.Screen name="CatalogueTab" component={CatalogueStack} />
      <Tabs.Screen
        name="ScanTab"
        component={ScanStack}
        options={{popToTopOnBlur: true}}
      />
      <Tabs.Screen
        name="BasketTab"
        component={BasketStack}
        options={{popToTopOnBlur: true}}
      />
      <Tabs.Screen name="MoreTab" component={MoreStack} />
    </Tabs.Navigator>
  );
}
