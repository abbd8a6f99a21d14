import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {ScreenScrollView} from '../../../components/Screen';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextButton} from '../../../components/TextButton';
import {widthStyles} from '../../../components/widthStyles';
import {
  recentQueriesCleared,
  selectRecentQueries,
} from '../../../features/browsing/browsingSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {
  useCategoryNavigation,
  useMainCategories,
} from '../../../hooks/useCategories';

const SUGGESTED_CATEGORY_COUNT = 10;

/** What Search shows before anything is typed. */
export function SearchSuggestions({
  onSelectQuery,
}: {
  onSelectQuery(query: string): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const recentQueries = useAppSelector(selectRecentQueries);
  const categories = useMainCategories(SUGGESTED_CATEGORY_COUNT);
  const {openCategory} = useCategoryNavigation();
  return (
    <ScreenScrollView contentContainerStyle={widthStyles.full}>
      {recentQueries.length > 0 && (
        <>
          <SectionHeader title="Recent searches">
            <TextButton
              label="Clear"
              onPress={() => dispatch(recentQueriesCleared())}
            />
          </SectionHeader>
          <View role="group" aria-label="Recent searches" style={styles.chips}>
            {recentQueries.map(query => (
              <Chip
                key={query}
                icon="history"
                label={query}
                onPress={() => onSelectQuery(query)}
              />
            ))}
          </View>
        </>
      )}
      <SectionHeader title="Categories" />
      <View style={styles.chips}>
        {categories.map(category => (
          <Chip
            key={category.id}
            label={category.name}
            onPress={() => openCategory(category)}
          />
        ))}
      </View>
      <RowGroup>
        <ListRow
          icon="barcode-scan"
          title="Scan a barcode"
          subtitle="Quickest with the box in your hand"
          onPress={() =>
            navigation.navigate('ScanTab', {screen: 'Scan', pop: true})
          }
        />
      </RowGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: 2,
    marginTop: -4,
  },
});
