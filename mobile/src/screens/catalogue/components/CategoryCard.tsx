import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CategoryNode} from '../../../catalogue/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {getCategoryIcon} from '../../../components/categoryIcons';
import {gridStyles} from '../../../components/gridStyles';
import {ListRow} from '../../../components/ListRow';
import {ProductImage} from '../../../components/product/ProductImage';
import {Touchable} from '../../../components/Touchable';
import {useCategoryNavigation} from '../../../hooks/useCategories';
import {formatCount} from '../../../utils/formatting';

interface CategoryCardProps {
  category: CategoryNode;
  layout: 'tile' | 'row';
}

export function CategoryCard({category, layout}: CategoryCardProps): ReactNode {
  const {openCategory} = useCategoryNavigation();
  const icon = getCategoryIcon(category.name);
  const countText = formatCount(category.productCount, 'product');
  const touchableProps = {
    'aria-label': `${category.name}, ${countText}`,
    onPress: () => openCategory(category),
  };
  return (
    <View style={gridStyles.cell}>
      <Card padding={0} style={gridStyles.card}>
        {layout === 'tile' ? (
          <Touchable {...touchableProps} style={styles.tile}>
            <ProductImage
              url={category.imageUrl}
              fallbackIcon={icon}
              style={styles.image}
            />
            <AppText variant="bodyStrong">{category.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {countText}
            </AppText>
          </Touchable>
        ) : (
          <ListRow
            {...touchableProps}
            icon={icon}
            title={category.name}
            subtitle={countText}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: 2, padding: 12, paddingTop: 8},
  image: {height: 112, marginHorizontal: -4, marginBottom: 6},
});
