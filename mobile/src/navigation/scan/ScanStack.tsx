import type {ReactNode} from 'react';
import {ScanScreen} from '../../screens/scan/ScanScreen';
import {TabStack, TabStackNavigator} from '../TabStack';

export function ScanStack(): ReactNode {
  return (
    <TabStackNavigator initialRouteName="Scan">
      <TabStack.Screen name="Scan" component={ScanScreen} />
    </TabStackNavigator>
  );
}
