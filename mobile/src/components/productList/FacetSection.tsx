import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Facet} from '../../catalogue/types';
import {formatCount, formatInteger} from '../../utils/formatting';
import {AppText} from '../AppText';
import {Chip} from '../Chip';
import {TextButton} from '../TextButton';
import {
  isSpecSelected,
  selectPreviewValues,
  toggleSpec,
  type FilterControlProps,
} from './filterEditing';

interface FacetSectionProps extends FilterControlProps {
  facet: Facet;
  onShowAll(key: string): void;
}

export function FacetSection({
  facet,
  filters,
  onChange,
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
        {previewValues.map(({value, count}) => {
          const isSelected = isSpecSelected(filters, {key, value});
          return (
            <Chip
              key={value}
              role="checkbox"
              aria-label={`${value}, ${formatCount(count, 'product')}`}
              label={value}
              count={count}
              isSelected={isSelected}
              disabled={count === 0 && !isSelected}
              onPress={() => onChange(toggleSpec(filters, {key, value}))}
            />
          );
        })}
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
