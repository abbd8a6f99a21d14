import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Pager} from '../../../components/Pager';
import {SectionHeader} from '../../../components/SectionHeader';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {TextButton} from '../../../components/TextButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCatalogueField} from '../../../hooks/useCatalogue';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useNewOfferCount, useOffers} from '../../../hooks/useOffers';
import {useProducts} from '../../../hooks/useProducts';
import {RADII} from '../../../theme';
import {formatCount} from '../../../utils/formatting';
import {OFFER_BANNER_HEIGHT, OfferBanner} from './OfferBanner';

const BANNER_COUNT = 5;

/** The newest offers. Without any, the whole section is hidden. */
export function OfferCarousel(): ReactNode {
  const navigation = useAppNavigation();
  const nowMs = useCurrentTime();
  const newOfferCount = useNewOfferCount();
  const hasActiveOffers = useCatalogueField('activeOffers').length > 0;
  const offerRead = useOffers();
  const offers = offerRead.data?.slice(0, BANNER_COUNT) ?? [];
  const productRead = useProducts(offers.map(offer => offer.productId));
  const banners = offers.flatMap(offer => {
    const product = productRead.data?.get(offer.productId);
    return product ? (
      <OfferBanner
        key={offer.id}
        offer={offer}
        product={product}
        nowMs={nowMs}
      />
    ) : (
      []
    );
  });
  const isLoading =
    hasActiveOffers && (offerRead.isLoading || productRead.isLoading);

  if (banners.length === 0 && !isLoading) {
    return null;
  }
  return (
    <View role="group" aria-label="Offers" style={styles.section}>
      <SectionHeader title="Offers">
        <View style={styles.actions}>
          {newOfferCount > 0 && (
            <Badge
              tone="highlight"
              label={formatCount(newOfferCount, 'new offer')}
              style={styles.count}
            />
          )}
          <TextButton
            label="See all"
            aria-label="See all Offers"
            onPress={() => navigation.push('Offers')}
          />
        </View>
      </SectionHeader>
      {banners.length > 0 ? (
        <Pager dotColor="onPrimary">{banners}</Pager>
      ) : (
        <Skeleton>
          <SkeletonBlock
            height={OFFER_BANNER_HEIGHT}
            borderRadius={RADII.chip}
          />
        </Skeleton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 10},
  actions: {flexDirection: 'row', gap: 12},
  count: {alignSelf: 'center'},
});
