import {FlashList} from '@shopify/flash-list';
import type {Store} from '@voltagora/domain';
import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LiveText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {ListRow} from '../../../components/ListRow';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {usePlatform} from '../../../context/ServicesContext';
import {PAGE_MARGIN} from '../../../theme';
import {listCities, type City} from '../storeDistances';
import {filterByText} from '../storeText';
import type {LocationFailure} from '../useOrigin';

interface CityPickerProps {
  stores: readonly Store[];
  failure: LocationFailure;
  onPick(city: City): void;
  onClose(): void;
}

// An address distinguishes two cities of the same name.
function describeStores({stores: [firstStore, ...otherStores]}: City): string {
  return otherStores.length > 0
    ? `${firstStore.address} and ${otherStores.length} more`
    : firstStore.address;
}

export function CityPicker({
  stores,
  failure,
  onPick,
  onClose,
}: CityPickerProps): ReactNode {
  const {permissions} = usePlatform();
  const cities = useMemo(() => listCities(stores), [stores]);
  const [searchText, setSearchText] = useState('');
  const isDenied = failure === 'denied';

  function openSettings(): void {
    onClose();
    void permissions.openSystemSettings();
  }

  return (
    <Sheet isVisible title="Choose your city" onClose={onClose}>
      <View style={styles.body}>
        <Banner
          icon="crosshairs-off"
          message={
            isDenied
              ? 'Location access is off'
              : 'We couldn’t find your location'
          }
          action={
            isDenied
              ? {label: 'Open settings', onPress: openSettings}
              : undefined
          }
          style={styles.inset}
        />
        <SearchField
          label="Search cities"
          value={searchText}
          onChangeText={setSearchText}
          style={styles.inset}
        />
        <FlashList
          data={filterByText(cities, searchText, city => city.name)}
          keyExtractor={city => city.stores[0].id}
          renderItem={({item: city}) => (
            <ListRow
              icon="city-variant-outline"
              title={city.name}
              subtitle={describeStores(city)}
              onPress={() => onPick(city)}
              style={styles.row}
            />
          )}
          ListEmptyComponent={
            <LiveText color="textSecondary" style={styles.inset}>
              We have no store there yet. Try a city nearby.
            </LiveText>
          }
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: {height: 560, flexShrink: 1, gap: 10},
  inset: {marginHorizontal: PAGE_MARGIN},
  row: {paddingHorizontal: PAGE_MARGIN, paddingVertical: 8},
});
