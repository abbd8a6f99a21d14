import type {ReactNode} from 'react';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {TabStack, TabStackNavigator} from '../TabStack';

export function HomeStack(): ReactNode {
  return (
    <TabStackNavigator initialRouteName="Home">
      <TabStack.Screen name="Home" component={HomeScreen} />
    </TabStackNavigator>
  );
}
