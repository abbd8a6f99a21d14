import {useCallback, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CatalogueListLoader} from '../../components/sync/CatalogueListLoader';
import {usePlatform} from '../../context/ServicesContext';
import type {ScreenProps} from '../../navigation/routes';
import {PAGE_MARGIN} from '../../theme';
import {StoreFinder} from './components/StoreFinder';
import {useStores} from './useStores';

export function StoresScreen({navigation}: ScreenProps<'Stores'>): ReactNode {
  const hasMap = usePlatform().MapView !== null;
  const read = useStores();
  const [mapState, setMapState] = useState<'visible' | 'hidden' | 'failed'>(
    hasMap ? 'visible' : 'hidden',
  );
  const handleMapFailure = useCallback(() => setMapState('failed'), []);
  const isMapVisible = mapState === 'visible';
  return (
    <Screen>
      <ScreenHeader title="Stores">
        {hasMap && read.data?.length !== 0 && (
          <IconButton
            icon={isMapVisible ? 'text-search' : 'map-outline'}
            label={isMapVisible ? 'Show list' : 'Show map'}
            onPress={() => setMapState(isMapVisible ? 'hidden' : 'visible')}
          />
        )}
      </ScreenHeader>
      {mapState === 'failed' && (
        <Banner
          icon="map-marker-off-outline"
          tone="warning"
          message="The map didn’t load"
          action={{label: 'Try again', onPress: () => setMapState('visible')}}
          style={styles.banner}
        />
      )}
      <CatalogueListLoader
        read={read}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            title="No stores yet"
            message="For now we deliver every order to your door."
            action={{
              label: 'Browse',
              onPress: () => navigation.navigate('CatalogueTab'),
            }}
          />
        }>
        {stores => (
          <StoreFinder
            stores={stores}
            isMapVisible={isMapVisible}
            onMapFailure={handleMapFailure}
          />
        )}
      </CatalogueListLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: PAGE_MARGIN, marginBottom: 8},
});
