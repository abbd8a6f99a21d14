import type {ReactNode} from 'react';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {selectAlerts} from '../../../features/alerts/alertsSelectors';
import {selectComparedIds} from '../../../features/browsing/browsingSlice';
import {selectFavouriteCount} from '../../../features/favourites/favouritesSlice';
import {selectUnreadCount} from '../../../features/notifications/notificationsSelectors';
import {selectOrders} from '../../../features/orders/ordersSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useAppUpdate} from '../../../hooks/useAppUpdate';
import {useNewOfferCount} from '../../../hooks/useOffers';
import {formatInteger} from '../../../utils/formatting';

function formatRowCount(count: number, suffix = ''): string | undefined {
  return count > 0 ? formatInteger(count) + suffix : undefined;
}

export function ShoppingRows(): ReactNode {
  const navigation = useAppNavigation();
  const openOrderCount = useAppSelector(selectOrders).filter(
    ({status}) => status !== 'delivered' && status !== 'cancelled',
  ).length;
  const favouriteCount = useAppSelector(selectFavouriteCount);
  const alertCount = useAppSelector(selectAlerts).length;
  const comparedCount = useAppSelector(selectComparedIds).length;
  const unreadCount = useAppSelector(selectUnreadCount);
  return (
    <RowGroup label="Your shopping">
      <ListRow
        icon="package-variant-closed"
        title="Orders"
        value={formatRowCount(openOrderCount, ' in progress')}
        onPress={() => navigation.navigate('Orders')}
      />
      <ListRow
        icon="heart-outline"
        title="Favourites"
        value={formatRowCount(favouriteCount)}
        onPress={() => navigation.navigate('Favourites')}
      />
      <ListRow
        icon="bell-ring-outline"
        title="Price Alerts"
        value={formatRowCount(alertCount)}
        onPress={() => navigation.navigate('PriceAlerts')}
      />
      <ListRow
        icon="compare-horizontal"
        title="Compare"
        value={formatRowCount(comparedCount)}
        onPress={() => navigation.navigate('Compare')}
      />
      <ListRow
        icon="message-badge-outline"
        title="Notifications"
        value={formatRowCount(unreadCount, ' unread')}
        onPress={() => navigation.navigate('Notifications')}
      />
    </RowGroup>
  );
}

export function DiscoveryRows(): ReactNode {
  const navigation = useAppNavigation();
  const newOfferCount = useNewOfferCount();
  return (
    <RowGroup label="Discover">
      <ListRow
        icon="tag-outline"
        title="Offers"
        value={formatRowCount(newOfferCount, ' new')}
        onPress={() => navigation.navigate('Offers')}
      />
      <ListRow
        icon="vibrate"
        title="Shaker"
        onPress={() => navigation.navigate('Shaker')}
      />
      <ListRow
        icon="map-marker-outline"
        title="Stores"
        onPress={() => navigation.navigate('Stores')}
      />
      <ListRow
        icon="newspaper-variant-outline"
        title="Newsletter"
        onPress={() => navigation.navigate('Newsletter')}
      />
    </RowGroup>
  );
}

export function HelpRows(): ReactNode {
  const navigation = useAppNavigation();
  const update = useAppUpdate();
  return (
    <RowGroup label="Help and settings">
      <ListRow
        icon="headset"
        title="Contact"
        onPress={() => navigation.navigate('Contact')}
      />
      <ListRow
        icon="information-outline"
        title="Info"
        onPress={() => navigation.navigate('Info')}
      />
      <ListRow
        icon="cog-outline"
        title="Settings"
        value={update ? 'Update ready' : undefined}
        onPress={() => navigation.navigate('Settings')}
      />
    </RowGroup>
  );
}
