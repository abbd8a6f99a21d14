import {useCallback, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  EMPTY_FILTERS,
  type CatalogueReader,
  type ProductFilters,
  type ProductQuery,
  type SpecSelection,
} from '../../catalogue/types';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCatalogueRead} from '../../hooks/useCatalogue';
import {formatCount} from '../../utils/formatting';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Deferred} from '../Deferred';
import {ScreenScrollView} from '../Screen';
import {Sheet} from '../Sheet';
import {Skeleton, SkeletonBlock} from '../Skeleton';
import {SwitchRow} from '../SwitchRow';
import {TextButton} from '../TextButton';
import {FacetSection} from './FacetSection';
import {FacetValueList} from './FacetValueList';
import {toggleSpec} from './filterEditing';
import {PriceRangeFields} from './PriceRangeFields';

const FACET_PAGE_SIZE = 6;
const FIRST_PAINT_FACET_COUNT = 3;

interface FiltersSheetProps {
  query: ProductQuery;
  /** Receives the edited filters, however the sheet is closed. */
  onClose(filters: ProductFilters): void;
}

/** Edits the filters of `query` with live counts. The list behind it is redrawn once, on closing. */
export function FiltersSheet({query, onClose}: FiltersSheetProps): ReactNode {
  const [filters, setFilters] = useState(query.filters);
  const [visibleFacetCount, setVisibleFacetCount] = useState(FACET_PAGE_SIZE);
  const [expandedKey, setExpandedKey] = useState<string>();
  const {
    data: summary,
    hasFailed,
    retryRead,
  } = useCatalogueRead(
    useCallback(
      async (catalogue: CatalogueReader) => {
        const result = await catalogue.queryProducts({...query, filters});
        return {totalCount: result.totalCount, ...(await result.loadFacets())};
      },
      [filters, query],
    ),
  );
  const facets = summary?.facets ?? [];
  const expandedFacet = facets.find(facet => facet.key === expandedKey);
  const controlProps = {filters, onChange: setFilters};
  const closeSheet = (): void => onClose(filters);
  const submitLabel = summary
    ? `Show ${formatCount(summary.totalCount, 'product')}`
    : 'Show products';
  useAnnouncement(submitLabel);
  const toggleFilter = useCallback(
    (selection: SpecSelection) =>
      setFilters(current => toggleSpec(current, selection)),
    [],
  );
  const sections = facets
    .slice(0, visibleFacetCount)
    .map(facet => (
      <FacetSection
        key={facet.key}
        facet={facet}
        filters={filters}
        onToggle={toggleFilter}
        onShowAll={setExpandedKey}
      />
    ));

  return (
    <Sheet
      isVisible
      title={expandedFacet?.key ?? 'Filters'}
      onClose={closeSheet}
      headerAction={
        expandedFacet ? (
          <TextButton
            label="All filters"
            icon="chevron-left"
            onPress={() => setExpandedKey(undefined)}
          />
        ) : (
          <TextButton
            label="Clear filters"
            onPress={() => setFilters(EMPTY_FILTERS)}
          />
        )
      }
      footer={
        <Button aria-live="polite" label={submitLabel} onPress={closeSheet} />
      }>
      {expandedFacet ? (
        <FacetValueList facet={expandedFacet} {...controlProps} />
      ) : (
        <ScreenScrollView>
          <SwitchRow
            title="Available online"
            value={summary && formatCount(summary.onlineCount, 'product')}
            isOn={filters.onlineOnly}
            onChange={onlineOnly => setFilters({...filters, onlineOnly})}
            style={styles.switchRow}
          />
          <View style={styles.section}>
            <AppText variant="label" color="textSecondary">
              Price
            </AppText>
            <PriceRangeFields
              priceRange={summary?.priceRange ?? null}
              {...controlProps}
            />
          </View>
          {hasFailed && (
            <Banner
              icon="alert-circle-outline"
              tone="danger"
              message="The filters didn’t load."
              action={{label: 'Try again', onPress: retryRead}}
            />
          )}
          {!summary && !hasFailed && (
            <Skeleton>
              <SkeletonBlock height={420} />
            </Skeleton>
          )}
          {sections.slice(0, FIRST_PAINT_FACET_COUNT)}
          {summary && (
            <Deferred>{sections.slice(FIRST_PAINT_FACET_COUNT)}</Deferred>
          )}
          {facets.length > visibleFacetCount && (
            <TextButton
              label="More filters"
              icon="chevron-down"
              onPress={() =>
                setVisibleFacetCount(visibleFacetCount + 2 * FACET_PAGE_SIZE)
              }
            />
          )}
        </ScreenScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  switchRow: {minHeight: 44, paddingHorizontal: 0, paddingVertical: 0},
  section: {gap: 8},
});
