import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

// TODO: not built yet.
export function PriceAlertsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Price Alerts" />
    </Screen>
  );
}
