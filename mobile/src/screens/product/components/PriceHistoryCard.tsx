import {formatPrice, PRICE_HISTORY_DAY_COUNT} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../../catalogue/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {PriceChart} from '../../../components/product/PriceChart';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {TextButton} from '../../../components/TextButton';
import {selectIsOffline} from '../../../features/lifecycle/lifecycleSlice';
import type {PriceSeries} from '../../../features/priceHistory/priceSeries';
import {useAppSelector} from '../../../hooks/useAppStore';
import {usePriceHistory} from '../../../hooks/usePriceHistory';
import {formatDate} from '../../../utils/formatting';

const CHART_HEIGHT = 56;

function Caption({children}: {children: string}): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary">
      {children}
    </AppText>
  );
}

function PriceRange({
  series: {lowestCents, highestCents},
}: {
  series: PriceSeries;
}): ReactNode {
  return lowestCents === highestCents ? (
    <Caption>The price hasn’t changed.</Caption>
  ) : (
    <View style={styles.row}>
      <Caption>{`Lowest ${formatPrice(lowestCents)}`}</Caption>
      <Caption>{`Highest ${formatPrice(highestCents)}`}</Caption>
    </View>
  );
}

export function PriceHistoryCard({
  product,
}: {
  product: PricedProduct;
}): ReactNode {
  const {series, hasFailed, retryFetch} = usePriceHistory(product);
  const isOffline = useAppSelector(selectIsOffline);

  function renderMissingState(): ReactNode {
    if (isOffline) {
      return (
        <Caption>
          Open this product once while online to keep its history.
        </Caption>
      );
    }
    return hasFailed ? (
      <View style={styles.row}>
        <Caption>The history didn’t load.</Caption>
        <TextButton
          label="Reload"
          aria-label="Reload price history"
          onPress={retryFetch}
        />
      </View>
    ) : (
      <Skeleton style={styles.stack}>
        <SkeletonBlock height={CHART_HEIGHT} />
        <SkeletonBlock width="40%" height={16} />
      </Skeleton>
    );
  }

  return (
    <Card style={styles.stack}>
      <View style={styles.row}>
        <AppText role="heading" variant="name">
          Price history
        </AppText>
        <Caption>
          {series && !series.isFullPeriod
            ? `Since ${formatDate(series.startMs)}`
            : `${PRICE_HISTORY_DAY_COUNT} days`}
        </Caption>
      </View>
      {series ? (
        <>
          <PriceChart series={series} height={CHART_HEIGHT} />
          <PriceRange series={series} />
        </>
      ) : (
        renderMissingState()
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: {gap: 8},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
