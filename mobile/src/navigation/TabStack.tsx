import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {PriceAlertsScreen} from '../screens/alerts/PriceAlertsScreen';
import {CategoriesScreen} from '../screens/catalogue/CategoriesScreen';
import {ProductListScreen} from '../screens/catalogue/ProductListScreen';
import {FavouritesScreen} from '../screens/favourites/FavouritesScreen';
import {NewsletterScreen} from '../screens/newsletter/NewsletterScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {OffersScreen} from '../screens/offers/OffersScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import type {TabStackParamList} from './routes';

export const TabStack = createNativeStackNavigator<TabStackParamList>();

interface TabStackNavigatorProps {
  initialRouteName: keyof TabStackParamList;
  children?: ReactNode;
}

/** A tab's own screens, followed by the screens that every tab can open. */
export function TabStackNavigator({
  initialRouteName,
  children,
}: TabStackNavigatorProps): ReactNode {
  return (
    <TabStack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{headerShown: false}}>
      {children}
      <TabStack.Screen
        name="Categories"
        getComponent={() => CategoriesScreen}
      />
      <TabStack.Screen
        name="ProductList"
        getComponent={() => ProductListScreen}
      />
      <TabStack.Screen name="Search" getComponent={() => SearchScreen} />
      <TabStack.Screen name="Offers" getComponent={() => OffersScreen} />
      <TabStack.Screen
        name="Favourites"
        getComponent={() => FavouritesScreen}
      />
      <TabStack.Screen
        name="PriceAlerts"
        getComponent={() => PriceAlertsScreen}
      />
      <TabStack.Screen
        name="Notifications"
        getComponent={() => NotificationsScreen}
      />
      <TabStack.Screen
        name="Newsletter"
        getComponent={() => NewsletterScreen}
      />
      <TabStack.Screen name="Settings" getComponent={() => SettingsScreen} />
    </TabStack.Navigator>
  );
}
