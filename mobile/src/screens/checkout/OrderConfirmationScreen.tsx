import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

// TODO: not built yet.
export function OrderConfirmationScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Order placed" />
    </Screen>
  );
}
