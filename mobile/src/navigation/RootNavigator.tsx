import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {RegisterScreen} from '../screens/auth/RegisterScreen';
import {ResetPasswordScreen} from '../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {CheckoutScreen} from '../screens/checkout/CheckoutScreen';
import {OrderConfirmationScreen} from '../screens/checkout/OrderConfirmationScreen';
import {CompareScreen} from '../screens/compare/CompareScreen';
import {TermsScreen} from '../screens/info/TermsScreen';
import {NewsletterIssueScreen} from '../screens/newsletter/NewsletterIssueScreen';
import {ShakerScreen} from '../screens/offers/ShakerScreen';
import {OrderDetailScreen} from '../screens/orders/OrderDetailScreen';
import {OrderDocumentScreen} from '../screens/orders/OrderDocumentScreen';
import {DatasheetScreen} from '../screens/product/DatasheetScreen';
import {GalleryScreen} from '../screens/product/GalleryScreen';
import {ProductDetailScreen} from '../screens/product/ProductDetailScreen';
import {StoreDetailScreen} from '../screens/stores/StoreDetailScreen';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const RootStack = createNativeStackNavigator<RootStackParamList>();

// Metro's inline requires evaluate an import at its first use, which `getComponent` delays
// until the screen opens.
export function RootNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={{headerShown: false}}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen
        name="ProductDetail"
        getComponent={() => ProductDetailScreen}
      />
      <RootStack.Screen name="Gallery" getComponent={() => GalleryScreen} />
      <RootStack.Screen name="Compare" getComponent={() => CompareScreen} />
      <RootStack.Screen name="Datasheet" getComponent={() => DatasheetScreen} />
      <RootStack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <RootStack.Screen name="Register" getComponent={() => RegisterScreen} />
      <RootStack.Screen
        name="ResetPassword"
        getComponent={() => ResetPasswordScreen}
      />
      <RootStack.Screen name="Checkout" getComponent={() => CheckoutScreen} />
      <RootStack.Screen
        name="OrderConfirmation"
        getComponent={() => OrderConfirmationScreen}
      />
      <RootStack.Screen
        name="OrderDetail"
        getComponent={() => OrderDetailScreen}
      />
      <RootStack.Screen
        name="OrderDocument"
        getComponent={() => OrderDocumentScreen}
      />
      <RootStack.Screen name="Shaker" getComponent={() => ShakerScreen} />
      <RootStack.Screen
        name="StoreDetail"
        getComponent={() => StoreDetailScreen}
      />
      <RootStack.Screen
        name="NewsletterIssue"
        getComponent={() => NewsletterIssueScreen}
      />
      <RootStack.Screen name="Terms" getComponent={() => TermsScreen} />
    </RootStack.Navigator>
  );
}
