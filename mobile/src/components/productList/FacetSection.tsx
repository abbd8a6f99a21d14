import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Facet, ProductFilters, SpecSelection} from '../../catalogue/types';
import {formatCount, formatInteger} from '../../utils/formatting';
import {AppText} from '../AppText';
import {Chip} from '../Chip';
import {TextButton} from '../TextButton';
import {isSpecSelected, selectPreviewValues} from './filterEditing';

interface FacetChipProps {
  facetKey: string;
  value: string;
  count: number;
  isSelected: boolean;
  onToggle(selection: SpecSelection): void;
}

const FacetChip = memo(function FacetChipView({
  facetKey,
  value,
  count,
  isSelected,
  onToggle,
}: FacetChipProps): ReactNode {
  return (
    <Chip
      role="checkbox"
      aria-label={`${value}, ${formatCount(count, 'product')}`}
      label={value}
      count={count}
      isSelected={isSelected}
      disabled={count === 0 && !isSelected}
      onPress={() => onToggle({key: facetKey, value})}
    />
  );
});

interface FacetSectionProps {
  facet: Facet;
  filters: ProductFilters;
  /** Must be memoized. */
  onToggle(selection: SpecSelection): void;
  onShowAll(key: string): void;
}

export function FacetSection({
  facet,
  filters,
  onToggle,
  onShowAll,
}: FacetSectionProps): ReactNode {
  const {key, values} = facet;
  const previewValues = selectPreviewValues(facet, filters);
  return (
    <View role="group" aria-label={key} style={styles.section}>
      <AppText variant="label" color="textSecondary">
        {key}
      </AppText>
      <View style={styles.values}>
        {previewValues.map(({value, count}) => (
          <FacetChip
            key={value}
            facetKey={key}
            value={value}
            count={count}
            isSelected={isSpecSelected(filters, {key, value})}
            onToggle={onToggle}
          />
        ))}
        {previewValues.length < values.length && (
          <TextButton
            label={`Show all ${formatInteger(values.length)}`}
            onPress={() => onShowAll(key)}
            style={styles.showAll}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6},
  values: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2},
  showAll: {paddingHorizontal: 6},
});
