import {FlashList} from '@shopify/flash-list';
import {MAX_ALERT_COUNT} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LiveText} from '../../../components/AppText';
import {DeliveryBanner} from '../../../components/DeliveryBanner';
import {ErrorState} from '../../../components/EmptyState';
import {gridStyles} from '../../../components/gridStyles';
import {ListSkeleton} from '../../../components/Skeleton';
import {TextButton} from '../../../components/TextButton';
import type {SavedAlert} from '../../../features/alerts/alertEdits';
import {refreshAlerts} from '../../../features/alerts/alertsThunks';
import {syncCatalogueNow} from '../../../features/lifecycle/syncThunks';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useWideColumnCount} from '../../../hooks/useColumnCount';
import {useProductRefresh, useProducts} from '../../../hooks/useProducts';
import {useRefreshControl} from '../../../hooks/useRefreshControl';
import {BLOCK_GAP} from '../../../theme';
import {AlertCard} from './AlertCard';

interface AlertListProps {
  alerts: readonly SavedAlert[];
  onClearPress(): void;
}

export function AlertList({alerts, onClearPress}: AlertListProps): ReactNode {
  const dispatch = useAppDispatch();
  const columnCount = useWideColumnCount();
  const productIds = alerts.map(alert => alert.productId);
  const {data: productsById, hasFailed, retryRead} = useProducts(productIds);
  const refreshControl = useRefreshControl(() =>
    Promise.all([dispatch(refreshAlerts()), dispatch(syncCatalogueNow())]),
  );
  useProductRefresh(productIds);

  if (!productsById) {
    return hasFailed ? <ErrorState onRetry={retryRead} /> : <ListSkeleton />;
  }
  // Sign-in keeps every guest alert, so an account can pass the limit.
  const countLabel =
    alerts.length > MAX_ALERT_COUNT
      ? `${alerts.length} alerts`
      : `${alerts.length} of ${MAX_ALERT_COUNT} alerts`;
  return (
    <FlashList
      data={alerts}
      keyExtractor={alert => alert.productId}
      renderItem={({item: alert}) => (
        <View style={gridStyles.cell}>
          <AlertCard
            alert={alert}
            product={productsById.get(alert.productId)}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <DeliveryBanner />
          <View style={styles.summary}>
            <LiveText variant="detail" color="textSecondary">
              {countLabel}
            </LiveText>
            <TextButton
              label="Clear all"
              color="dangerText"
              onPress={onClearPress}
            />
          </View>
        </View>
      }
      numColumns={columnCount}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={gridStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: BLOCK_GAP / 2},
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
