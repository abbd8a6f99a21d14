import type {WebOffer} from '@voltagora/domain';
import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/EmptyState';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {
  drawRequested,
  offerDrawn,
  selectShaker,
} from '../../features/offers/shakerSlice';
import {selectSettings} from '../../features/settings/settingsSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOffers} from '../../hooks/useOffers';
import {useProducts} from '../../hooks/useProducts';
import {OffersLoader} from './components/OffersLoader';
import {ShakerCard, ShakerCardSkeleton} from './components/ShakerCard';

function ShakerLayout({children}: {children: ReactNode}): ReactNode {
  const {shakeEnabled} = useAppSelector(selectSettings);
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View aria-live="polite">{children}</View>
      <AppText variant="detail" color="textSecondary" align="center">
        {shakeEnabled
          ? 'Shake your phone for another offer.'
          : 'Shaking is turned off in Settings.'}
      </AppText>
    </ScreenScrollView>
  );
}

function DrawnOffer({offers}: {offers: readonly WebOffer[]}): ReactNode {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime();
  const {currentId, drawCount} = useAppSelector(selectShaker);
  const offer = offers.find(({id}) => id === currentId);
  const {
    data: productsById,
    hasFailed,
    retryRead,
  } = useProducts(offer ? [offer.productId] : []);
  const product = offer && productsById?.get(offer.productId);

  // Also replaces an offer that ends while it is shown.
  useEffect(() => {
    if (!offer) {
      dispatch(
        offerDrawn({
          poolIds: offers.map(({id}) => id),
          randomFraction: Math.random(),
        }),
      );
    }
  }, [dispatch, offer, offers]);

  // The next visit starts with a new draw.
  useEffect(
    () => () => {
      dispatch(drawRequested());
    },
    [dispatch],
  );

  return hasFailed ? (
    <ErrorState onRetry={retryRead} />
  ) : (
    <ShakerLayout>
      {product ? (
        <ShakerCard
          key={drawCount}
          offer={offer}
          product={product}
          nowMs={nowMs}
        />
      ) : (
        <ShakerCardSkeleton />
      )}
    </ShakerLayout>
  );
}

export function ShakerScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const {data: pool = []} = useOffers();
  return (
    <Screen
      footer={
        pool.length > 0 && (
          <Button
            icon="shuffle-variant"
            label="Show another offer"
            onPress={() => dispatch(drawRequested())}
          />
        )
      }>
      <ScreenHeader title="Shaker" />
      <OffersLoader
        skeleton={
          <ShakerLayout>
            <ShakerCardSkeleton />
          </ShakerLayout>
        }>
        {offers => <DrawnOffer offers={offers} />}
      </OffersLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: 20},
});
