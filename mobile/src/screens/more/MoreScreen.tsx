import type {ReactNode} from 'react';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {AccountCard} from './components/AccountCard';
import {DiscoveryRows, HelpRows, ShoppingRows} from './components/MenuRows';
import {RestoreOffer} from './components/RestoreOffer';

export function MoreScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="More" leading={null} />
      <ScreenScrollView>
        <AccountCard />
        <RestoreOffer />
        <ShoppingRows />
        <DiscoveryRows />
        <HelpRows />
      </ScreenScrollView>
    </Screen>
  );
}
