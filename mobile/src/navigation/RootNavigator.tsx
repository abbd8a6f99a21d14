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

export function RootNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={{headerShown: false}}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <RootStack.Screen name="Gallery" component={GalleryScreen} />
      <RootStack.Screen name="Compare" component={CompareScreen} />
      <RootStack.Screen name="Datasheet" component={DatasheetScreen} />
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="Register" component={RegisterScreen} />
      <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <RootStack.Screen name="Checkout" component={CheckoutScreen} />
      <RootStack.Screen
        name="OrderConfirmation"
        component={OrderConfirmationScreen}
      />
      <RootStack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <RootStack.Screen name="OrderDocument" component={OrderDocumentScreen} />
      <RootStack.Screen name="Shaker" component={ShakerScreen} />
      <RootStack.Screen name="StoreDetail" component={StoreDetailScreen} />
      <RootStack.Screen
        name="NewsletterIssue"
        component={NewsletterIssueScreen}
      />
      <RootStack.Screen name="Terms" component={TermsScreen} />
    </RootStack.Navigator>
  );
}
