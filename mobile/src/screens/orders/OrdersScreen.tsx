import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignInPrompt} from '../../components/SignInPrompt';
import {selectUserId} from '../../features/account/accountSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {OrderList} from './components/OrderList';

export function OrdersScreen(): ReactNode {
  const userId = useAppSelector(selectUserId);
  return (
    <Screen>
      <ScreenHeader title="Orders" />
      {userId ? (
        <OrderList userId={userId} />
      ) : (
        <SignInPrompt
          title="Sign in to see your orders"
          message="Follow each delivery, and find your receipts and invoices."
        />
      )}
    </Screen>
  );
}
