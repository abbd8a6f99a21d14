import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {ProductImage} from '../../../components/product/ProductImage';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {formatStoreAddress} from '../../../utils/externalLinks';
import {STORE_APPEARANCES} from '../storeAppearances';
import type {StoreEntry} from '../storeDistances';
import {formatDistance} from '../storeText';

/** Below this window width, the text needs the space of the image. */
const MIN_WIDTH_FOR_IMAGE = 350;

interface StoreCardProps extends StoreEntry {
  isNearest: boolean;
  isSelected: boolean;
  onRoute(): void;
}

export function StoreCard({
  store,
  distanceKm,
  isNearest,
  isSelected,
  onRoute,
}: StoreCardProps): ReactNode {
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const navigation = useAppNavigation();
  const {label, icon, tone} = STORE_APPEARANCES[store.type];
  const address = formatStoreAddress(store);
  const proximity = [
    isNearest && 'Nearest',
    distanceKm !== null && formatDistance(distanceKm),
  ].filter(Boolean);
  return (
    <Card
      padding={0}
      style={[
        styles.card,
        isSelected && {
          borderColor: colors.primaryText,
          boxShadow: `0 0 0 1px ${colors.primaryText}`,
        },
      ]}>
      <Touchable
        aria-label={[store.name, label, address, ...proximity].join(', ')}
        onPress={() => navigation.push('StoreDetail', {storeId: store.id})}
        style={styles.content}>
        {width / fontScale >= MIN_WIDTH_FOR_IMAGE && (
          <ProductImage
            url={store.imageUrl}
            contentFit="cover"
            fallbackIcon={icon}
            style={styles.image}
          />
        )}
        <View style={styles.text}>
          <AppText variant="name" numberOfLines={2}>
            {store.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {address}
          </AppText>
          <View style={styles.badges}>
            <Badge label={label} tone={tone} />
            {proximity.length > 0 && (
              <Badge
                label={proximity.join(' · ')}
                tone={isNearest ? 'highlight' : 'neutral'}
              />
            )}
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={`Route to ${store.name}`}
        onPress={onRoute}
        style={styles.route}>
        <IconTile icon="directions" />
        <AppText variant="badge" color="primaryText">
          Route
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexDirection: 'row'},
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  image: {width: 72, height: 72, alignSelf: 'center'},
  text: {flex: 1, justifyContent: 'center', gap: 2},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4},
  route: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
  },
});
