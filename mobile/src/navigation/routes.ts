import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ProductSource} from '../catalogue/types';

/** Screens under the tab bar. Each tab's stack registers those that it can reach. */
export type TabStackParamList = {
  Home: undefined;
  /** Without `categoryId`, the top-level categories. */
  Categories: {categoryId: string} | undefined;
  ProductList: {source: ProductSource; title: string};
  Search: undefined;
  Scan: undefined;
  Basket: undefined;
  More: undefined;
  Offers: undefined;
  PriceAlerts: undefined;
  Notifications: undefined;
  Favourites: undefined;
  Orders: undefined;
  Account: undefined;
  Stores: undefined;
  Newsletter: undefined;
  Contact: undefined;
  Info: undefined;
  Settings: undefined;
};

export type TabParamList = Record<
  'HomeTab' | 'CatalogueTab' | 'ScanTab' | 'BasketTab' | 'MoreTab',
  NavigatorScreenParams<TabStackParamList> | undefined
>;

/** `nextScreen` replaces the sign-in screens on success; without it they close. */
type SignInParams = {nextScreen?: 'Checkout'; email?: string} | undefined;

/** Screens above the tab bar, reachable from anywhere. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProductDetail: {productId: string};
  Gallery: {productId: string; imageIndex: number};
  Compare: undefined;
  Datasheet: {productId: string};
  SignIn: SignInParams;
  Register: SignInParams;
  ResetPassword: SignInParams;
  Checkout: undefined;
  OrderConfirmation: {orderId: string};
  OrderDetail: {orderId: string};
  OrderDocument: {orderId: string};
  Shaker: undefined;
  StoreDetail: {storeId: string};
  NewsletterIssue: {issueId: string};
  Terms: undefined;
};

export type RootRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

type AppParamList = RootStackParamList & TabParamList & TabStackParamList;

/** An action that a screen's own stack does not handle goes to the tabs, then to the root stack. */
export type AppNavigation = NativeStackNavigationProp<AppParamList>;

export interface ScreenProps<Name extends keyof AppParamList> {
  route: RouteProp<AppParamList, Name>;
  navigation: AppNavigation;
}
