import {memo, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import type {ProductQuery, ProductSort} from '../../catalogue/types';
import {Chip, ChipRow} from '../Chip';
import {RadioRow, RowGroup} from '../ListRow';
import {ScreenScrollView} from '../Screen';
import {Sheet} from '../Sheet';
import {listActiveFilters} from './filterEditing';
import {FiltersSheet} from './FiltersSheet';

const SORTS: readonly ProductSort[] = [
  'relevance',
  'price_asc',
  'price_desc',
  'newest',
];

interface ListToolbarProps {
  query: ProductQuery;
  onChange(options: Omit<ProductQuery, 'source'>): void;
}

/** The Filters and sort chips, with their sheets. */
export const ListToolbar = memo(function ListToolbarView({
  query,
  onChange,
}: ListToolbarProps): ReactNode {
  const {source, sort, filters} = query;
  const [openSheet, setOpenSheet] = useState<'filters' | 'sort' | null>(null);
  const filterCount = listActiveFilters(filters).length;
  const sortLabels: Record<ProductSort, string> = {
    relevance: source.type === 'search' ? 'Best match' : 'Recommended',
    price_asc: 'Price: low to high',
    price_desc: 'Price: high to low',
    newest: 'Newest',
  };

  function applyOptions(options: Omit<ProductQuery, 'source'>): void {
    setOpenSheet(null);
    onChange(options);
  }

  function showSheet(sheet: 'filters' | 'sort'): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="tune-variant"
          label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
          isSelected={filterCount > 0}
          onPress={() => showSheet('filters')}
        />
        <Chip
          icon="swap-vertical"
          aria-label={`Sort: ${sortLabels[sort]}`}
          label={sortLabels[sort]}
          onPress={() => showSheet('sort')}
        />
      </ChipRow>
      {openSheet === 'filters' && (
        <FiltersSheet
          query={query}
          onClose={nextFilters => applyOptions({sort, filters: nextFilters})}
        />
      )}
      <Sheet
        isVisible={openSheet === 'sort'}
        title="Sort by"
        onClose={() => setOpenSheet(null)}>
        <ScreenScrollView>
          <RowGroup role="radiogroup">
            {SORTS.map(option => (
              <RadioRow
                key={option}
                title={sortLabels[option]}
                isSelected={option === sort}
                onPress={() => applyOptions({sort: option, filters})}
              />
            ))}
          </RowGroup>
        </ScreenScrollView>
      </Sheet>
    </>
  );
});
