import type {ReactElement} from 'react';
import appIconUrl from '../favicon.svg';
import {
  InboxCard,
  LinksCard,
  LoginsCard,
  NotificationsCard,
} from './activityCards';
import {OrdersCard} from './OrdersCard';
import {AppCard, FaultsCard, NetworkCard, PermissionsCard} from './phoneCards';
import {PhoneFrame} from './PhoneFrame';
import {PricesCard} from './PricesCard';
import {SensorsCard} from './SensorsCard';

export function PreviewPage(): ReactElement {
  return (
    <main>
      <PhoneFrame />
      <div className="panel">
        <header>
          <img src={appIconUrl} alt="" />
          <h1>Voltagora preview</h1>
          <p>
            The real app and server. These controls act as the phone and the
            retailer.
          </p>
        </header>
        <div className="column">
          <h2>Phone</h2>
          <NetworkCard />
          <SensorsCard />
          <PermissionsCard />
          <AppCard />
        </div>
        <div className="column">
          <h2>Shopper</h2>
          <LoginsCard />
          <InboxCard />
          <NotificationsCard />
          <LinksCard />
        </div>
        <div className="column">
          <h2>Retailer</h2>
          <PricesCard />
          <OrdersCard />
          <h2>Faults</h2>
          <FaultsCard />
        </div>
      </div>
    </main>
  );
}
