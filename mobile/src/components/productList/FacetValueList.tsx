import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {normalizeText} from '../../catalogue/search/tokenizer';
import type {Facet} from '../../catalogue/types';
import {MIN_TOUCH_SIZE, PAGE_MARGIN} from '../../theme';
import {formatCount, formatInteger} from '../../utils/formatting';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {SearchField} from '../SearchField';
import {
  isSpecSelected,
  toggleSpec,
  type FilterControlProps,
} from './filterEditing';

/** A searchable list of every value of one facet. */
export function FacetValueList({
  facet: {key, values},
  filters,
  onChange,
}: FilterControlProps & {facet: Facet}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeText(searchText.trim());
  const rows = values
    .map(entry => ({
      ...entry,
      isSelected: isSpecSelected(filters, {key, value: entry.value}),
    }))
    .filter(
      row =>
        (row.count > 0 || row.isSelected) &&
        normalizeText(row.value).includes(searchTerm),
    );
  return (
    <View style={styles.container}>
      <SearchField
        label={`Search ${key}`}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.inset}
      />
      <FlashList
        data={rows}
        keyExtractor={row => row.value}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.inset}>
            Nothing matches. Try a shorter word.
          </AppText>
        }
        renderItem={({item: {value, count, isSelected}}) => (
          <ListRow
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${value}, ${formatCount(count, 'product')}`}
            title={value}
            value={formatInteger(count)}
            trailing={
              <Icon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                color={isSelected ? 'primaryText' : 'textSecondary'}
              />
            }
            onPress={() => onChange(toggleSpec(filters, {key, value}))}
            style={styles.row}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {height: 520, flexShrink: 1, gap: 8},
  inset: {marginHorizontal: PAGE_MARGIN},
  row: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: PAGE_MARGIN},
});
