import {useEffect, type ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignInPrompt} from '../../components/SignInPrompt';
import {selectExpiredAccount} from '../../features/account/accountSlice';
import {selectAlerts} from '../../features/alerts/alertsSelectors';
import {refreshAlerts} from '../../features/alerts/alertsThunks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {AlertList} from './components/AlertList';

function EmptyAlerts(): ReactNode {
  const navigation = useAppNavigation();
  return useAppSelector(selectExpiredAccount) ? (
    <SignInPrompt
      title="Sign in to see your alerts"
      message="Your price alerts are kept with your account."
    />
  ) : (
    <EmptyState
      icon="bell-plus-outline"
      title="No price alerts yet"
      message="Tap the bell on any product and we’ll tell you when its price drops."
      action={{
        label: 'Browse',
        onPress: () => navigation.navigate('CatalogueTab'),
      }}
    />
  );
}

export function PriceAlertsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const alerts = useAppSelector(selectAlerts);
  useEffect(() => {
    void dispatch(refreshAlerts());
  }, [dispatch]);

  return (
    <Screen>
      <ScreenHeader title="Price Alerts" />
      <OfflineBanner />
      {alerts.length > 0 ? <AlertList alerts={alerts} /> : <EmptyAlerts />}
    </Screen>
  );
}
