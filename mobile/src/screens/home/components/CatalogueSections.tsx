import {useMemo, type ReactNode} from 'react';
import {
  EMPTY_FILTERS,
  type CatalogueReader,
  type CategoryNode,
  type ProductSource,
} from '../../../catalogue/types';
import {HeadlinePanel} from '../../../components/HeadlinePanel';
import {
  useCatalogueField,
  useHasSynced,
  useCatalogueRead,
} from '../../../hooks/useCatalogue';
import {useMainCategories} from '../../../hooks/useCategories';
import {CategoryShortcuts} from './CategoryShortcuts';
import {FeaturedProducts} from './FeaturedProducts';
import {OfferCarousel} from './OfferCarousel';

const TOP_SOURCE: ProductSource = {type: 'top'};
const NEW_SOURCE: ProductSource = {type: 'new'};
const CATEGORY_CAROUSEL_COUNT = 3;

async function readHasFeaturedProducts(
  catalogue: CatalogueReader,
): Promise<boolean> {
  const results = await Promise.all(
    [TOP_SOURCE, NEW_SOURCE].map(source =>
      catalogue.queryProducts({
        source,
        sort: 'relevance',
        filters: EMPTY_FILTERS,
      }),
    ),
  );
  return results.some(result => result.totalCount > 0);
}

function CategoryCarousel({
  id,
  name,
}: Pick<CategoryNode, 'id' | 'name'>): ReactNode {
  const source = useMemo<ProductSource>(
    () => ({type: 'category', categoryId: id}),
    [id],
  );
  return <FeaturedProducts title={name} source={source} />;
}

function CategoryCarousels(): ReactNode {
  return useMainCategories(CATEGORY_CAROUSEL_COUNT).map(({id, name}) => (
    <CategoryCarousel key={id} id={id} name={name} />
  ));
}

/** Offers, featured products and categories. A shop that features nothing shows its largest categories instead. */
export function CatalogueSections(): ReactNode {
  const needsFallback =
    useCatalogueRead(readHasFeaturedProducts).data === false;
  const hasOffers = useCatalogueField('activeOffers').length > 0;
  // The largest categories change with each page of the first sync.
  const hasSynced = useHasSynced();
  return (
    <>
      {needsFallback && !hasOffers && (
        <HeadlinePanel
          icon="lightning-bolt"
          title="Welcome"
          message="Browse, search and scan the whole shop, with or without a signal."
        />
      )}
      <OfferCarousel />
      <FeaturedProducts title="Top Products" source={TOP_SOURCE} />
      <FeaturedProducts title="New Arrivals" source={NEW_SOURCE} />
      <CategoryShortcuts />
      {needsFallback && hasSynced && <CategoryCarousels />}
    </>
  );
}
