import {FlashList} from '@shopify/flash-list';
import {MAX_ALERT_COUNT} from '@voltagora/domain';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ClearAllRow} from '../../../components/ClearAllRow';
import {DeliveryBanner} from '../../../components/DeliveryBanner';
import {ErrorState} from '../../../components/EmptyState';
import {gridStyles} from '../../../components/gridStyles';
import {ListSkeleton, SkeletonBlock} from '../../../components/Skeleton';
import type {SavedAlert} from '../../../features/alerts/alertEdits';
import {refreshAlerts} from '../../../features/alerts/alertsThunks';
import {syncCatalogueNow} from '../../../features/lifecycle/syncThunks';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useWideColumnCount} from '../../../hooks/useColumnCount';
import {useProductRefresh, useProducts} from '../../../hooks/useProducts';
import {useRefreshControl} from '../../../hooks/useRefreshControl';
import {BLOCK_GAP, RADII} from '../../../theme';
import {ALERT_CARD_HEIGHT, AlertCard} from './AlertCard';

// Sign-in keeps every guest alert, so an account can pass the limit.
function formatAlertCount(alertCount: number): string {
  return alertCount > MAX_ALERT_COUNT
    ? `${alertCount} alerts`
    : `${alertCount} of ${MAX_ALERT_COUNT} alerts`;
}

export function AlertList({
  alerts,
}: {
  alerts: readonly SavedAlert[];
}): ReactNode {
  const dispatch = useAppDispatch();
  const columnCount = useWideColumnCount();
  const productIds = alerts.map(alert => alert.productId);
  const {
    data: productsById,
    isLoading,
    hasFailed,
    retryRead,
  } = useProducts(productIds);
  const isRefreshing = useProductRefresh(productIds).isPending;
  const refreshControl = useRefreshControl(() =>
    Promise.all([dispatch(refreshAlerts()), dispatch(syncCatalogueNow())]),
  );

  function renderAlert({item: alert}: {item: SavedAlert}): ReactElement {
    const product = productsById?.get(alert.productId);
    return (
      <View style={gridStyles.cell}>
        {!product && (isLoading || isRefreshing) ? (
          <SkeletonBlock height={ALERT_CARD_HEIGHT} borderRadius={RADII.card} />
        ) : (
          <AlertCard alert={alert} product={product} />
        )}
      </View>
    );
  }

  if (!productsById) {
    return hasFailed ? <ErrorState onRetry={retryRead} /> : <ListSkeleton />;
  }
  return (
    <>
      <ClearAllRow target="alerts" summary={formatAlertCount(alerts.length)} />
      <FlashList
        data={alerts}
        keyExtractor={alert => alert.productId}
        renderItem={renderAlert}
        ListHeaderComponent={<DeliveryBanner style={styles.banner} />}
        numColumns={columnCount}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={gridStyles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({banner: {margin: BLOCK_GAP / 2}});
