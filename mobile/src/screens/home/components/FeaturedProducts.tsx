import {useCallback, type ReactNode} from 'react';
import {
  EMPTY_FILTERS,
  type CatalogueReader,
  type ProductSource,
} from '../../../catalogue/types';
import {Banner} from '../../../components/Banner';
import {ProductCarousel} from '../../../components/product/ProductCarousel';
import {getDefaultSort} from '../../../components/productList/defaultSort';
import {TextButton} from '../../../components/TextButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCatalogueRead} from '../../../hooks/useCatalogue';

const FEATURED_PRODUCT_COUNT = 10;

interface FeaturedProductsProps {
  title: string;
  /** Must be memoized. */
  source: ProductSource;
}

export function FeaturedProducts({
  title,
  source,
}: FeaturedProductsProps): ReactNode {
  const navigation = useAppNavigation();
  const {
    data: products,
    hasFailed,
    retryRead,
  } = useCatalogueRead(
    useCallback(
      async (catalogue: CatalogueReader) => {
        const result = await catalogue.queryProducts({
          source,
          sort: getDefaultSort(source),
          filters: EMPTY_FILTERS,
        });
        return result.loadProducts(0, FEATURED_PRODUCT_COUNT);
      },
      [source],
    ),
  );
  return hasFailed ? (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      message={`${title} didn’t load.`}
      action={{label: 'Try again', onPress: retryRead}}
    />
  ) : (
    <ProductCarousel
      title={title}
      products={products}
      action={
        <TextButton
          label="See all"
          aria-label={`See all ${title}`}
          onPress={() => navigation.push('ProductList', {source, title})}
        />
      }
    />
  );
}
