import type {Store} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {ProductImage} from '../../../components/product/ProductImage';
import {ScreenScrollView} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {RADII} from '../../../theme';
import {
  createPhoneLink,
  formatStoreAddress,
  type ExternalLink,
} from '../../../utils/externalLinks';
import {STORE_APPEARANCES} from '../storeAppearances';
import {parseOpeningHours} from '../storeText';

function OpeningHours({hours}: Pick<Store, 'hours'>): ReactNode {
  const rows = parseOpeningHours(hours);
  return (
    rows.length > 0 && (
      <>
        <SectionHeader title="Opening hours" />
        <Card style={styles.hours}>
          {rows.map(({days, times}, index) => (
            <View key={index} accessible style={styles.hoursRow}>
              <AppText color="textSecondary">{days}</AppText>
              <AppText variant="bodyStrong">{times}</AppText>
            </View>
          ))}
        </Card>
      </>
    )
  );
}

export function StoreFacts({
  store,
  onOpenLink,
}: {
  store: Store;
  onOpenLink(link: ExternalLink): void;
}): ReactNode {
  return (
    <ScreenScrollView>
      <ProductImage
        url={store.imageUrl}
        size="detail"
        contentFit="cover"
        fallbackIcon={STORE_APPEARANCES[store.type].icon}
        style={[styles.image, store.imageUrl === null && styles.missingImage]}
      />
      <AppText role="heading" variant="title">
        {store.name}
      </AppText>
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          title={formatStoreAddress(store)}
          subtitle="Address"
        />
        {store.phone !== '' && (
          <ListRow
            icon="phone-outline"
            title={store.phone}
            subtitle="Tap to call"
            onPress={() => onOpenLink(createPhoneLink(store.phone))}
          />
        )}
      </RowGroup>
      <OpeningHours hours={store.hours} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  image: {aspectRatio: 16 / 10, borderRadius: RADII.chip},
  missingImage: {aspectRatio: 3},
  hours: {gap: 10},
  hoursRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
