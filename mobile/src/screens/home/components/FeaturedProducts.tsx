import {useCallback, type ReactNode} from 'react';
import {EMPTY_FILTERS, type CatalogueReader} from '../../../catalogue/types';
import {Banner} from '../../../components/Banner';
import {ProductCarousel} from '../../../components/product/ProductCarousel';
import {TextButton} from '../../../components/TextButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCatalogueRead} from '../../../hooks/useCatalogue';

const FEATURED_PRODUCT_COUNT = 10;
const SECTIONS = {
  top: {title: 'Top Products', sort: 'relevance'},
  new: {title: 'New Arrivals', sort: 'newest'},
} as const;

export function FeaturedProducts({
  type,
}: {
  type: keyof typeof SECTIONS;
}): ReactNode {
  const navigation = useAppNavigation();
  const {title, sort} = SECTIONS[type];
  const {
    data: products,
    hasFailed,
    retryRead,
  } = useCatalogueRead(
    useCallback(
      async (catalogue: CatalogueReader) => {
        const result = await catalogue.queryProducts({
          source: {type},
          sort,
          filters: EMPTY_FILTERS,
        });
        return result.loadProducts(0, FEATURED_PRODUCT_COUNT);
      },
      [sort, type],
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
          onPress={() =>
            navigation.push('ProductList', {source: {type}, title})
          }
        />
      }
    />
  );
}
