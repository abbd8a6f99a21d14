import type {ReactNode} from 'react';
import {EmptyState} from '../../../components/EmptyState';
import {selectExpiredAccount} from '../../../features/account/accountSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useAppStore';

export function EmptyBasket(): ReactNode {
  const navigation = useAppNavigation();
  const hasExpiredSession = useAppSelector(selectExpiredAccount) !== null;
  return (
    <EmptyState
      icon="basket-outline"
      title="Your basket is empty"
      message={
        hasExpiredSession
          ? 'Sign in to see the basket saved in your account.'
          : 'Find something you like, or scan a barcode in one of our stores.'
      }
      action={{
        label: 'Browse',
        onPress: () => navigation.navigate('CatalogueTab'),
      }}
      secondaryAction={
        hasExpiredSession
          ? {label: 'Sign in', onPress: () => navigation.navigate('SignIn')}
          : undefined
      }
    />
  );
}
