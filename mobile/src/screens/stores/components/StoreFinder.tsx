import {useIsFocused} from '@react-navigation/native';
import type {Store, StoreType} from '@voltagora/domain';
import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SearchField} from '../../../components/SearchField';
import {PAGE_MARGIN} from '../../../theme';
import {rankStores, type Origin} from '../storeDistances';
import {filterByText} from '../storeText';
import {useOrigin} from '../useOrigin';
import {CityPicker} from './CityPicker';
import {StoreList} from './StoreList';
import {StoreMap} from './StoreMap';
import {NearestRow, TypeChips} from './StoreToolbars';

interface StoreFinderProps {
  /** Not empty. */
  stores: readonly Store[];
  isMapVisible: boolean;
  onMapFailure(): void;
}

function getSearchText({name, address, city}: Store): string {
  return `${name} ${address} ${city}`;
}

/** The list of stores, under either the map or a search field. */
export function StoreFinder({
  stores,
  isMapVisible,
  onMapFailure,
}: StoreFinderProps): ReactNode {
  const isFocused = useIsFocused();
  const {origin, failure, ...originControls} = useOrigin();
  const [chosenType, setChosenType] = useState<StoreType | null>(null);
  const [searchText, setSearchText] = useState('');
  // A pressed pin stays selected until the origin changes.
  const [pin, setPin] = useState<{storeId: string; origin: Origin | null}>();

  // A sync can remove the last store of the chosen type.
  const type = stores.some(store => store.type === chosenType)
    ? chosenType
    : null;
  const entries = useMemo(
    () =>
      rankStores(
        stores.filter(store => type === null || store.type === type),
        origin,
      ),
    [origin, stores, type],
  );
  const query = isMapVisible ? '' : searchText;
  const listedEntries = useMemo(
    () => filterByText(entries, query, entry => getSearchText(entry.store)),
    [entries, query],
  );
  const nearestId = origin ? entries[0]?.store.id : undefined;
  const selectedId = pin?.origin === origin ? pin.storeId : nearestId;

  return (
    <>
      {!isMapVisible && (
        <SearchField
          label="Search by city, street or name"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <TypeChips stores={stores} selectedType={type} onChange={setChosenType} />
      {isMapVisible && (
        <StoreMap
          entries={entries}
          origin={origin}
          selectedId={selectedId}
          onSelect={storeId => setPin({storeId, origin})}
          onFailure={onMapFailure}
        />
      )}
      <NearestRow
        count={listedEntries.length}
        origin={origin}
        isLocating={originControls.isLocating}
        onPress={() => {
          setSearchText('');
          void originControls.locateDevice();
        }}
      />
      <StoreList
        entries={listedEntries}
        nearestId={nearestId}
        selectedId={selectedId}
        onClearSearch={() => setSearchText('')}
      />
      {failure && isFocused && (
        <CityPicker
          stores={stores}
          failure={failure}
          onPick={originControls.pickCity}
          onClose={originControls.dismissFailure}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: PAGE_MARGIN, marginBottom: 6},
});
