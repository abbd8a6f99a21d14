import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {getCategoryIcon} from '../../../components/categoryIcons';
import {IconTile} from '../../../components/IconTile';
import {ProductImage} from '../../../components/product/ProductImage';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextButton} from '../../../components/TextButton';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {
  useCategoryNavigation,
  useMainCategories,
} from '../../../hooks/useCategories';
import {useColumnCount} from '../../../hooks/useColumnCount';

const SHORTCUT_COUNT = 8;
const IMAGE_SIZE = 40;

export function CategoryShortcuts(): ReactNode {
  const navigation = useAppNavigation();
  const categories = useMainCategories(SHORTCUT_COUNT);
  const {openCategory} = useCategoryNavigation();
  const columnCount = useColumnCount();
  return (
    <View style={styles.section}>
      <SectionHeader title="Shop by Category">
        <TextButton
          label="See all"
          aria-label="See all categories"
          onPress={() =>
            navigation.navigate('CatalogueTab', {
              state: {routes: [{name: 'Categories'}]},
            })
          }
        />
      </SectionHeader>
      <View style={styles.grid}>
        {categories.map(category => (
          <View
            key={category.id}
            style={[styles.cell, {width: `${100 / columnCount}%`}]}>
            <Card padding={0} style={styles.card}>
              <Touchable
                onPress={() => openCategory(category)}
                style={styles.shortcut}>
                {category.imageUrl ? (
                  <ProductImage
                    url={category.imageUrl}
                    fallbackIcon={getCategoryIcon(category.name)}
                    style={styles.image}
                  />
                ) : (
                  <IconTile
                    icon={getCategoryIcon(category.name)}
                    size={IMAGE_SIZE}
                  />
                )}
                <AppText
                  variant="captionStrong"
                  numberOfLines={3}
                  style={styles.name}>
                  {category.name}
                </AppText>
              </Touchable>
            </Card>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 10},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
  cell: {padding: 4},
  card: {flexGrow: 1},
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
  },
  image: {width: IMAGE_SIZE, height: IMAGE_SIZE},
  name: {flex: 1},
});
