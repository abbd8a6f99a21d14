import {FlashList} from '@shopify/flash-list';
import {useCallback, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CatalogueReader, CategoryNode} from '../../catalogue/types';
import {AppText} from '../../components/AppText';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {gridStyles} from '../../components/gridStyles';
import {IconButton} from '../../components/IconButton';
import {ListRow, RowGroup} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ProductListSkeleton} from '../../components/productList/ProductFlashList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CatalogueGate} from '../../components/sync/CatalogueGate';
import {useCatalogueRead} from '../../hooks/useCatalogue';
import {useCategoryNavigation} from '../../hooks/useCategories';
import {useColumnCount, useWideColumnCount} from '../../hooks/useColumnCount';
import type {ScreenProps} from '../../navigation/routes';
import {formatCount} from '../../utils/formatting';
import {CategoryCard} from './components/CategoryCard';

interface CategoryLevel {
  /** From the top level down to the open category. */
  path: readonly CategoryNode[];
  subcategories: readonly CategoryNode[];
}

function CategoryList({path, subcategories}: CategoryLevel): ReactNode {
  const {openProducts} = useCategoryNavigation();
  const columnCount = useColumnCount();
  const wideColumnCount = useWideColumnCount();
  const category = path.at(-1);
  const layout = subcategories.some(({imageUrl}) => imageUrl) ? 'tile' : 'row';
  return (
    <FlashList
      data={subcategories}
      numColumns={layout === 'tile' ? columnCount : wideColumnCount}
      renderItem={({item}) => <CategoryCard category={item} layout={layout} />}
      contentContainerStyle={gridStyles.content}
      ListHeaderComponent={
        category && (
          <View style={[gridStyles.cell, styles.header]}>
            {path.length > 1 && (
              <AppText variant="caption" color="textSecondary">
                {path.map(({name}) => name).join('  ›  ')}
              </AppText>
            )}
            <RowGroup>
              <ListRow
                icon="view-grid-outline"
                title={`All ${category.name}`}
                subtitle={formatCount(category.productCount, 'product')}
                onPress={() => openProducts(category)}
              />
            </RowGroup>
          </View>
        )
      }
    />
  );
}

export function CategoriesScreen({
  route,
  navigation,
}: ScreenProps<'Categories'>): ReactNode {
  const categoryId = route.params?.categoryId;
  const {
    data: level,
    hasFailed,
    retryRead,
  } = useCatalogueRead(
    useCallback(
      async (catalogue: CatalogueReader): Promise<CategoryLevel> => {
        if (categoryId === undefined) {
          return {path: [], subcategories: await catalogue.getRootCategories()};
        }
        const path = await catalogue.getCategoryPath(categoryId);
        return {path, subcategories: path.at(-1)?.children ?? []};
      },
      [categoryId],
    ),
  );

  function renderBody(): ReactNode {
    if (!level) {
      return hasFailed ? (
        <ErrorState onRetry={retryRead} />
      ) : (
        <ProductListSkeleton layout="grid" />
      );
    }
    return categoryId !== undefined && level.path.length === 0 ? (
      <EmptyState
        icon="shape-outline"
        title="This category has moved"
        message="Its products may now be listed elsewhere in the catalogue."
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    ) : (
      <CategoryList {...level} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={
          categoryId === undefined ? 'Catalogue' : level?.path.at(-1)?.name
        }
        leading={categoryId === undefined ? null : undefined}>
        <IconButton
          icon="magnify"
          label="Search"
          onPress={() => navigation.push('Search')}
        />
      </ScreenHeader>
      <CatalogueGate>
        <OfflineBanner />
        {renderBody()}
      </CatalogueGate>
    </Screen>
  );
}

const styles = StyleSheet.create({header: {gap: 10}});
